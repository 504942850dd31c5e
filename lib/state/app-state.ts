import type { StoreApi } from 'zustand/vanilla';
import type { RateTable } from '@/lib/rates/rate-table';
import type { Services } from '@/lib/services';
import type { Removed } from '@/lib/storage/record-list';
import type { Condition } from '@/lib/storage/slot';
import type { Preferences, Settings } from '@/lib/storage/stored-settings';
import type { Vault } from '@/lib/storage/vault';
import type { TripFilter } from '@/lib/trips/filter';
import type { Trip } from '@/lib/trips/trip';
import type { Draft } from './draft';

/** What the screens show. Trips and settings mirror storage: they change after a write, not before. */
export interface AppState {
  /** Missing when the bundled table failed validation. */
  bundledTable: RateTable | undefined;

  settings: Settings;
  settingsCondition: Condition;
  /** Choices that apply although storage could not take them. They are part of `settings`. */
  heldPreferences: Partial<Preferences>;

  /** Newest first. */
  trips: readonly Trip[];
  tripsCondition: Condition;
  invalidTripCount: number;
  isNearlyFull: boolean;
  damageNotice: 'none' | 'shown' | 'dismissed';

  filter: TripFilter;
  /** The deletions that Undo would take back, latest first, and until when. */
  undo: { deletions: Removed<Trip>[][]; deadline: number } | undefined;

  draft: Draft;
  /** Rises when the draft is replaced from outside the form, which then starts afresh. */
  draftRevision: number;
}

/** What every group of actions works with. */
export interface Workbench {
  store: StoreApi<AppState>;
  vault: Vault;
  services: Services;
}
