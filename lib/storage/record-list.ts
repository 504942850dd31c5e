import type { z } from 'zod/v3';
import { isObject, isSameJson } from '@/lib/utils/json';
import { memoise } from '@/lib/utils/memoise';

/** A stored list as it is: valid records, and whatever else stands among them. */
export type Records = readonly unknown[];

export interface Removed<Item> {
  item: Item;
  index: number;
}

export interface Merge {
  records: Records;
  added: number;
  updated: number;
  /** Invalid records, carried over as they are. */
  carried: number;
}

interface Kind<Item> {
  schema: z.ZodType<Item>;
  knownFields: readonly string[];
  keyOf(item: Item): string;
}

/**
 * Edits a stored list of one kind of record. Invalid records and unknown fields are left as they
 * are: they may be a newer release's, or worth mending by hand.
 */
export class RecordList<Item extends { updatedAt?: string }> {
  private readonly passesSchema: (record: object) => boolean;

  constructor(private readonly kind: Kind<Item>) {
    this.passesSchema = memoise((record) => kind.schema.safeParse(record).success);
  }

  isValid(record: unknown): record is Item {
    return isObject(record) && this.passesSchema(record);
  }

  /** The valid records by key, in stored order. Of two with one key, the first counts. */
  index(records: Records): Map<string, Item> {
    const items = new Map<string, Item>();
    for (const record of records) {
      if (!this.isValid(record)) continue;
      const key = this.kind.keyOf(record);
      if (!items.has(key)) items.set(key, record);
    }
    return items;
  }

  /** Rewrites the records with these keys where they stand, and dates the change. */
  update(
    records: Records,
    keys: readonly string[],
    now: Date,
    edit: (item: Item) => Item,
  ): Records {
    const chosen = this.choose(records, keys);
    return records.map((record) => {
      if (!this.isValid(record) || !chosen.has(record)) return record;
      const edited = this.overlay(record, { ...edit(record), updatedAt: record.updatedAt });
      // A new date on an unchanged record would win a restore over a real change made elsewhere.
      if (isSameJson(edited, record)) return record;
      // A clock that was set back must not make a change look older than what it replaces.
      const updatedAt = new Date(Math.max(now.getTime(), changedAt(record) + 1)).toISOString();
      return { ...edited, updatedAt };
    });
  }

  remove(
    records: Records,
    keys: readonly string[],
  ): { records: Records; removed: Removed<Item>[] } {
    const chosen = this.choose(records, keys);
    const kept: unknown[] = [];
    const removed: Removed<Item>[] = [];
    records.forEach((record, index) => {
      if (this.isValid(record) && chosen.has(record)) removed.push({ item: record, index });
      else kept.push(record);
    });
    return { records: kept, removed };
  }

  /** Undoes `remove`, skipping a record that has come back by another way. */
  putBack(records: Records, removed: readonly Removed<Item>[]): Records {
    const present = this.index(records);
    const result = [...records];
    for (const { item, index } of removed) {
      const key = this.kind.keyOf(item);
      if (!present.has(key)) result.splice(index, 0, item);
      present.set(key, item);
    }
    return result;
  }

  /** Adds what is missing and takes the later of two versions. It removes nothing. */
  merge(records: Records, incoming: Records): Merge {
    const own = this.index(records);
    const added: Item[] = [];
    const newer = new Map<unknown, Item>();
    for (const [key, item] of this.index(incoming)) {
      const current = own.get(key);
      if (!current) added.push(item);
      else if (changedAt(item) > changedAt(current))
        newer.set(current, this.overlay(current, item));
    }

    const invalidOf = (list: Records): Records => list.filter((record) => !this.isValid(record));
    const known = new Set(invalidOf(records).map((record) => JSON.stringify(record)));
    const carried = invalidOf(incoming).filter((record) => !known.has(JSON.stringify(record)));

    const counts = { added: added.length, updated: newer.size, carried: carried.length };
    if (!changesAnything(counts)) return { ...counts, records };
    const refreshed = records.map((record) => newer.get(record) ?? record);
    return { ...counts, records: [...refreshed, ...added, ...carried] };
  }

  private choose(records: Records, keys: readonly string[]): Set<Item | undefined> {
    const items = this.index(records);
    return new Set(keys.map((key) => items.get(key)));
  }

  private overlay(previous: Item, next: Item): Item {
    const { knownFields } = this.kind;
    const unknown = Object.entries(previous).filter(([field]) => !knownFields.includes(field));
    return { ...Object.fromEntries(unknown), ...next };
  }
}

export function changesAnything({ added, updated, carried }: Omit<Merge, 'records'>): boolean {
  return added + updated + carried > 0;
}

function changedAt({ updatedAt }: { updatedAt?: string }): number {
  return updatedAt ? Date.parse(updatedAt) : 0;
}
