import type { TripStore } from '@/lib/storage/trip-store';
import { createQueue } from '@/lib/utils/queue';

const ANDROID_READ_LIMIT = 2_000_000;

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

/** What two tabs share, and what a restarted app finds. */
export class MemoryDisk {
  readonly texts: Map<string, string>;
  /** iOS's write cache. There is one, so any later write replaces what it holds for that key. */
  readonly cached = new Map<string, string | null>();
  readonly lock = createQueue();
  readonly listeners = new Map<TripStore, () => void>();
  /** In characters, over all keys. */
  capacity = Infinity;

  constructor(texts: Record<string, string> = {}) {
    this.texts = new Map(Object.entries(texts));
  }

  get used(): number {
    return [...this.texts.values()].reduce((total, text) => total + text.length, 0);
  }
}

interface Faults {
  read?(key: string): boolean;
  write?(key: string): boolean;
  /** Awaited before every call. */
  stall?(key: string): Promise<unknown> | undefined;
  /**
   * iOS forgets a key whose read failed, for good once anything is written, and serves a failed
   * write from its cache. Android cannot read back a value of over 2 MB.
   */
  quirks?: 'ios' | 'android';
}

/** One running app's view of a disk. It fails as phones do when `faults` says so. */
export class MemoryTripStore implements TripStore {
  private readonly forgotten = new Set<string>();

  constructor(
    readonly disk = new MemoryDisk(),
    public faults: Faults = {},
  ) {}

  async read(key: string): Promise<string | null> {
    await this.faults.stall?.(key);
    if (this.forgotten.has(key)) return null;
    if (this.disk.cached.has(key)) return this.disk.cached.get(key) ?? null;

    const text = this.disk.texts.get(key) ?? null;
    const isTooBig = this.faults.quirks === 'android' && bytesOf(text ?? '') > ANDROID_READ_LIMIT;
    if (!isTooBig && !this.faults.read?.(key)) return text;
    if (this.faults.quirks === 'ios') this.forgotten.add(key);
    throw new Error(`Could not read ${key}`);
  }

  write(key: string, text: string): Promise<void> {
    return this.put(key, text);
  }

  remove(key: string): Promise<void> {
    return this.put(key, null);
  }

  async keys(): Promise<string[]> {
    return [...this.disk.texts.keys()].filter((key) => !this.forgotten.has(key));
  }

  exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.disk.lock(task);
  }

  onOutsideChange(listener: () => void): () => void {
    this.disk.listeners.set(this, listener);
    return () => void this.disk.listeners.delete(this);
  }

  private async put(key: string, text: string | null): Promise<void> {
    await this.faults.stall?.(key);
    const { texts, capacity, used, listeners } = this.disk;
    const growth = (text?.length ?? 0) - (texts.get(key)?.length ?? 0);
    if (this.faults.write?.(key) || (growth > 0 && used + growth > capacity)) {
      if (this.faults.quirks === 'ios') this.disk.cached.set(key, text);
      throw new Error(`Could not write ${key}`);
    }

    for (const lost of this.forgotten) texts.delete(lost);
    this.forgotten.clear();
    this.disk.cached.delete(key);
    if (text === null) texts.delete(key);
    else texts.set(key, text);
    for (const [store, listener] of listeners) if (store !== this) listener();
  }
}
