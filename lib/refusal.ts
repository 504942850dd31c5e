import type { Catalogue } from '@/lib/i18n/catalogue';

type Reason = keyof Catalogue['refusals'];

/** A failure whose cause the user can be told. Each has a message under `refusals`. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): Reason | undefined {
  return error instanceof Refusal ? error.reason : undefined;
}
