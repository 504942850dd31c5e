import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/lib/refusal';
import { isObject } from '@/lib/utils/json';
import { createQueue } from '@/lib/utils/queue';
import type { Records } from './record-list';
import { recoveryKeysOf } from './recovery';
import { blocksWrites, Slot, type Condition, type Content } from './slot';
import type { SettingsRecord } from './stored-settings';
import { validateGently } from './stored-trips';
import { SETTINGS_KEY, TRIPS_KEY, type TripStore } from './trip-store';

export interface Contents {
  trips: Records;
  settings: SettingsRecord;
}

type Edit = (stored: Contents) => Partial<Contents>;
type Writes = { [Part in keyof Contents]?: Content<Contents[Part]> };

/** Is told what storage holds after every read and every write, failed or not. */
interface Observer {
  onSettings(record: SettingsRecord, condition: Condition): void;
  /** `fullness` is 1 at the nearer of the list's two limits. */
  onTrips(records: Records, condition: Condition, fullness: number): void;
}

/**
 * The only way to storage. Work is queued; each change starts from what is stored at that moment;
 * and nothing is written, under either key, while one of them cannot be read.
 */
export class Vault {
  private readonly enqueue = createQueue();
  private readonly trips: Slot<Records>;
  private readonly settings: Slot<SettingsRecord>;

  constructor(
    private readonly store: TripStore,
    private readonly now: () => Date,
    private readonly observer: Observer,
  ) {
    this.trips = new Slot<Records>(store, { key: TRIPS_KEY, empty: [], fits: Array.isArray });
    this.settings = new Slot(store, { key: SETTINGS_KEY, empty: {}, fits: isObject });
  }

  loadSettings(): Promise<void> {
    return this.enqueue(async () => {
      await this.settings.read();
      this.tellSettings();
    });
  }

  loadTrips(): Promise<void> {
    return this.enqueue(async () => {
      await this.trips.read();
      await validateGently(this.trips.content.value);
      this.tellTrips();
    });
  }

  /** Writes the parts that `edit` returns changed: both or neither. */
  change(edit: Edit): Promise<void> {
    return this.withFreshRead(async (stored) => {
      const next = this.prepare(stored, edit);

      // The small value goes first, as it is the easier to take back from a disk that is full.
      if (next.settings) await this.settings.write(next.settings, this.now());
      try {
        if (next.trips) await this.trips.write(next.trips, this.now());
      } catch (error) {
        if (next.settings) await this.takeBackSettings(stored.settings);
        throw error;
      }
    });
  }

  /** Is refused where `change` would be, but writes nothing. Gives what is stored. */
  rehearse(edit: Edit): Promise<Contents> {
    return this.withFreshRead(async (stored) => {
      this.prepare(stored, edit);
      return stored;
    });
  }

  /** What is stored right now, for a backup. Refused unless the parts asked for are sound. */
  readWhole(parts: readonly (keyof Contents)[]): Promise<Contents> {
    return this.withFreshRead(async (stored) => {
      const conditions = parts.map((part) => this[part].condition);
      if (conditions.some(blocksWrites)) throw new Refusal('unreadable');
      if (conditions.includes('damaged')) throw new Refusal('damaged');
      return stored;
    });
  }

  /** The last way out: erases what could not be read and still cannot, and nothing else. */
  startOver(): Promise<void> {
    const givenUp = [this.trips, this.settings].filter((slot) => blocksWrites(slot.condition));
    return this.withFreshRead(async () => {
      const blocked = [this.trips, this.settings].filter((slot) => blocksWrites(slot.condition));
      if (blocked.some((slot) => !givenUp.includes(slot))) throw new Refusal('unreadable');
      for (const slot of blocked) await slot.erase();
    });
  }

  /** Keys that hold damaged text: the recovery copies, and a key that is yet to be copied. */
  damagedKeys(): Promise<string[]> {
    return this.enqueue(async () => {
      const keys = await this.store.keys();
      return [
        ...(this.trips.condition === 'damaged' ? [TRIPS_KEY] : []),
        ...(this.settings.condition === 'damaged' ? [SETTINGS_KEY] : []),
        ...recoveryKeysOf(TRIPS_KEY, keys),
        ...recoveryKeysOf(SETTINGS_KEY, keys),
      ];
    });
  }

  async readDamaged(key: string): Promise<string> {
    const text = await this.enqueue(() => this.store.read(key));
    if (text === null) throw new Refusal('unreadable');
    return text;
  }

  removeTripRecoveries(): Promise<void> {
    return this.withFreshRead(async () => {
      this.refuseIfBlocked();
      const keys = recoveryKeysOf(TRIPS_KEY, await this.store.keys());
      for (const key of keys) await this.store.remove(key);
    });
  }

  private withFreshRead<Result>(task: (stored: Contents) => Promise<Result>): Promise<Result> {
    const readAndRun = async (): Promise<Result> => {
      await Promise.all([this.trips.read(), this.settings.read()]);
      return task({ trips: this.trips.content.value, settings: this.settings.content.value });
    };
    return this.enqueue(() =>
      this.store.exclusively(readAndRun).finally(() => {
        this.tellSettings();
        this.tellTrips();
      }),
    );
  }

  private prepare(stored: Contents, edit: Edit): Writes {
    this.refuseIfBlocked();
    const { trips = stored.trips, settings = stored.settings } = edit(stored);
    if (trips.length > Math.max(LIMITS.savedTrips, stored.trips.length)) throw new Refusal('full');
    return {
      trips: trips === stored.trips ? undefined : this.trips.prepare(trips),
      settings: settings === stored.settings ? undefined : this.settings.prepare(settings),
    };
  }

  private async takeBackSettings(record: SettingsRecord): Promise<void> {
    try {
      await this.settings.write(this.settings.prepare(record), this.now());
    } catch {
      throw new Refusal('ratesOnly');
    }
  }

  private refuseIfBlocked(): void {
    if (blocksWrites(this.trips.condition) || blocksWrites(this.settings.condition)) {
      throw new Refusal('unreadable');
    }
  }

  private tellSettings(): void {
    this.observer.onSettings(this.settings.content.value, this.settings.condition);
  }

  private tellTrips(): void {
    const { value, bytes } = this.trips.content;
    const fullness = Math.max(value.length / LIMITS.savedTrips, bytes / LIMITS.storedBytes);
    this.observer.onTrips(value, this.trips.condition, fullness);
  }
}
