import { createContext } from 'react';
import type { Entry } from '@/lib/i18n/trip-words';

export interface Question {
  title: string;
  paragraphs: string[];
  /** The amounts at stake. */
  entries?: Entry[];
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Asks in a dialog, and tells whether the user agreed. */
export type Confirm = (question: Question) => Promise<boolean>;

export interface Dialogs {
  confirm: Confirm;
  /** Takes back an open question, as if the user had declined. */
  withdraw(): void;
}

export const ConfirmContext = createContext<Dialogs>({
  confirm: () => Promise.resolve(false),
  withdraw: () => undefined,
});
