import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/lib/refusal';
import { parseJson } from '@/lib/utils/json';
import { utf8Length } from '@/lib/utils/text';
import { newRecoveryKey } from './recovery';
import type { TripStore } from './trip-store';

/**
 * - `damaged`: the text was read, and is not the JSON that belongs there.
 * - `unreadable`: the read failed.
 * - `vanished`: the read found nothing where there may well be something. After a failed read,
 *   iOS answers "nothing" until the app restarts, and a write of any key makes that permanent.
 */
export type Condition = 'loading' | 'sound' | 'damaged' | 'unreadable' | 'vanished';

export function blocksWrites(condition: Condition): boolean {
  return condition === 'unreadable' || condition === 'vanished';
}

export interface Content<Value> {
  text: string | null;
  bytes: number;
  value: Value;
}

interface Shape<Value> {
  key: string;
  empty: Value;
  fits(json: unknown): json is Value;
}

/** One storage key: what it held when last read or written, and whether that can be trusted. */
export class Slot<Value> {
  condition: Condition = 'loading';
  content: Content<Value>;
  private recoveryKey: string | undefined;

  constructor(
    private readonly store: TripStore,
    private readonly shape: Shape<Value>,
  ) {
    this.content = contentOf(null, shape.empty);
  }

  /** Never rejects: a failure becomes the slot's condition, and the last good content stays. */
  async read(): Promise<void> {
    let text: string | null;
    try {
      text = await this.store.read(this.shape.key);
    } catch {
      this.condition = 'unreadable';
      return;
    }

    if (text === null) {
      const wasExpected = blocksWrites(this.condition) || this.content.text !== null;
      this.condition = wasExpected ? 'vanished' : 'sound';
    } else if (text !== this.content.text || blocksWrites(this.condition)) {
      const json = parseJson(text);
      const fits = this.shape.fits(json);
      this.settle(contentOf(text, fits ? json : this.shape.empty), fits ? 'sound' : 'damaged');
    }
  }

  /** Turns a value into text, and refuses one that grows past what a phone can read back. */
  prepare(value: Value): Content<Value> {
    const next = contentOf(JSON.stringify(value), value);
    if (next.bytes > Math.max(LIMITS.storedBytes, this.content.bytes)) throw new Refusal('full');
    return next;
  }

  async write(next: Content<Value>, now: Date): Promise<void> {
    if (this.condition === 'damaged') await this.keepDamagedText(now);
    try {
      await this.put(next.text);
    } catch (error) {
      // iOS serves a failed write from its cache as if it had worked. Writing back undoes that.
      await this.put(this.content.text).catch(() => undefined);
      throw error;
    }
    this.settle(next, 'sound');
  }

  /** Gives up on whatever the key holds. It writes, since iOS would not remove a key that it has forgotten. */
  async erase(): Promise<void> {
    const empty = this.prepare(this.shape.empty);
    await this.put(empty.text);
    this.settle(empty, 'sound');
  }

  private async keepDamagedText(now: Date): Promise<void> {
    const keys = await this.store.keys();
    if (this.recoveryKey && keys.includes(this.recoveryKey)) return;
    const key = newRecoveryKey(this.shape.key, now, keys);
    await this.store.write(key, this.content.text ?? '');
    this.recoveryKey = key;
  }

  private put(text: string | null): Promise<void> {
    const { key } = this.shape;
    return text === null ? this.store.remove(key) : this.store.write(key, text);
  }

  private settle(content: Content<Value>, condition: Condition): void {
    this.content = content;
    this.condition = condition;
    this.recoveryKey = undefined;
  }
}

function contentOf<Value>(text: string | null, value: Value): Content<Value> {
  return { text, value, bytes: utf8Length(text ?? '') };
}
