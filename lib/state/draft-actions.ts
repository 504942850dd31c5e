import { BLANK_FORM, formFor, type TripForm } from '@/lib/input/trip-form';
import type { ProvinceCode } from '@/lib/rates/provinces';
import { tripList } from '@/lib/storage/stored-trips';
import { filterTrips } from '@/lib/trips/filter';
import type { Quote, Trip } from '@/lib/trips/trip';
import type { Workbench } from './app-state';
import type { Draft } from './draft';

export interface DraftActions {
  /** Notes what the user has typed. */
  fillDraft(fields: Partial<TripForm>): void;
  chooseDestination(provinceCode: ProvinceCode): void;
  startEdit(trip: Trip): void;
  startRepeat(trip: Trip): void;
  /** Ends an edit or a repeat, or else empties the form. */
  dropDraft(): void;
  saveDraft(quote: Quote): Promise<void>;
}

export function draftActions({ store, vault, services }: Workbench): DraftActions {
  let saving: Promise<void> | undefined;

  function setDraft(draft: Draft, { restartsForm }: { restartsForm: boolean }): void {
    store.setState(({ draftRevision }) => ({
      draft,
      draftRevision: restartsForm ? draftRevision + 1 : draftRevision,
    }));
  }

  function draftWith(fields: Partial<TripForm>): Draft {
    const { draft } = store.getState();
    return { ...draft, form: { ...draft.form, ...fields }, isTouched: true };
  }

  function startFrom(trip: Trip, mode: Pick<Draft, 'editing' | 'isRepeat'>): void {
    const { form, setAside = form } = store.getState().draft;
    setDraft({ form: formFor(trip), setAside, ...mode }, { restartsForm: true });
  }

  function dropDraft(): void {
    setDraft({ form: store.getState().draft.setAside ?? BLANK_FORM }, { restartsForm: true });
  }

  async function save(quote: Quote): Promise<void> {
    const { editing } = store.getState().draft;
    const now = services.now();
    const instant = now.toISOString();
    const trip: Trip = { id: services.newId(), ...quote, createdAt: instant, updatedAt: instant };

    await vault.change(({ trips }) => {
      if (!editing || !tripList.index(trips).has(editing.id)) return { trips: [trip, ...trips] };
      const overwrite = ({ id, createdAt }: Trip): Trip => ({ ...trip, id, createdAt });
      return { trips: tripList.update(trips, [editing.id], now, overwrite) };
    });

    if (filterTrips([trip], store.getState().filter).length === 0) store.setState({ filter: {} });
    dropDraft();
  }

  return {
    fillDraft: (fields) => setDraft(draftWith(fields), { restartsForm: false }),
    chooseDestination: (provinceCode) =>
      setDraft(draftWith({ provinceCode }), { restartsForm: true }),
    startEdit: (trip) => startFrom(trip, { editing: trip }),
    startRepeat: (trip) => startFrom(trip, { isRepeat: true }),
    dropDraft,

    // A second tap joins the save that is under way.
    saveDraft: (quote) => (saving ??= save(quote).finally(() => (saving = undefined))),
  };
}
