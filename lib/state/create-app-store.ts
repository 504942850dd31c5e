import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { BLANK_FORM } from '@/lib/input/trip-form';
import { rateTableSchema } from '@/lib/rates/rate-table';
import type { Services } from '@/lib/services';
import type { Condition } from '@/lib/storage/slot';
import { settingsIn } from '@/lib/storage/stored-settings';
import { tripsIn } from '@/lib/storage/stored-trips';
import { Vault } from '@/lib/storage/vault';
import { tripFilterSchema } from '@/lib/trips/filter';
import type { AppState } from './app-state';
import { backupActions, type BackupActions } from './backup-actions';
import { draftSchema } from './draft';
import { draftActions, type DraftActions } from './draft-actions';
import { settingsActions, type SettingsActions } from './settings-actions';
import { storageActions, type StorageActions } from './storage-actions';
import { tripActions, type TripActions } from './trip-actions';

const NEARLY_FULL = 0.9;

/** What outlasts a reload of the page without being saved. */
const viewSchema = z
  .object({ draft: draftSchema, filter: tripFilterSchema })
  .catch({ draft: { form: BLANK_FORM }, filter: {} });

/** An action that writes resolves once storage holds the change, and rejects if it does not. */
export type Actions = DraftActions & TripActions & SettingsActions & BackupActions & StorageActions;

export interface AppStore {
  store: StoreApi<AppState>;
  actions: Actions;
  services: Services;
}

export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => ({
    bundledTable: rateTableSchema.safeParse(services.rateTable).data,
    settings: settingsIn({}),
    settingsCondition: 'loading',
    heldPreferences: {},
    trips: [],
    tripsCondition: 'loading',
    invalidTripCount: 0,
    isNearlyFull: false,
    damageNotice: 'none',
    undo: undefined,
    draftRevision: 0,
    ...viewSchema.parse(services.shelf?.take()),
  }));

  store.subscribe(({ draft, filter }, before) => {
    if (draft !== before.draft || filter !== before.filter) services.shelf?.put({ draft, filter });
  });

  const workbench = { store, services, vault: mirroredVault(store, services) };
  const settings = settingsActions(workbench);
  const actions = {
    ...draftActions(workbench),
    ...tripActions(workbench),
    ...settings,
    ...backupActions(workbench),
    ...storageActions(workbench, settings),
  };
  return { store, actions, services };
}

/** A vault whose every read and write shows up in the state. */
function mirroredVault(store: StoreApi<AppState>, services: Services): Vault {
  const noticeAfter = (condition: Condition, state: AppState): AppState['damageNotice'] =>
    condition === 'damaged' && state.damageNotice === 'none' ? 'shown' : state.damageNotice;

  return new Vault(services.tripStore, services.now, {
    onSettings: (record, condition) =>
      store.setState((state) => ({
        settings: { ...settingsIn(record), ...state.heldPreferences },
        settingsCondition: condition,
        damageNotice: noticeAfter(condition, state),
      })),

    onTrips: (records, condition, fullness) =>
      store.setState((state) => ({
        trips: tripsIn(records),
        tripsCondition: condition,
        invalidTripCount: records.length - tripsIn(records).length,
        isNearlyFull: fullness >= NEARLY_FULL,
        damageNotice: noticeAfter(condition, state),
      })),
  });
}
