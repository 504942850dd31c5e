/**
 * What storage should hold, as plain maps, and each user action as a change to them. A model trip
 * is three days in Córdoba plus one cost; `step` stands for its `updatedAt`.
 */
import { reasonOf } from '@/lib/refusal';
import { rateInForce } from '@/lib/rates/rate-book';
import { priceEdit, priceTrip } from '@/lib/trips/pricing';
import { BOOK } from '../fixtures/rate-table';
import { aPlan } from '../fixtures/trips';

const TABLE_DATES = ['2026-01-01', '2026-02-01', '2026-03-01'];

export const emptyModel = () => ({ trips: new Map(), tables: new Map(), undo: [[], []] });

export const copyOf = ({ trips, tables, undo }) => ({
  trips: new Map(trips),
  tables: new Map(tables),
  undo: [...undo],
});

const summary = (trips, tables) => [...trips, ...tables].sort().join();

export const describeModel = ({ trips, tables }) =>
  summary(
    [...trips].map(([id, { rate, cost }]) => `${id}=${3 * rate + cost}`),
    [...tables].map(([date, { rate }]) => `${date}=${rate}`),
  );

export const describeData = (trips, { companyRates = [] }) =>
  summary(
    trips.map((trip) => `${trip.id}=${trip.standardArs}`),
    companyRates.map((table) => `${table.effectiveDate}=${table.rates['AR-X']}`),
  );

const oneOf = (items, pick) => items[pick % items.length];
const bookOf = (app) => ({ ...BOOK, company: app.state().settings.companyRates });
const rateOf = (app) => rateInForce(bookOf(app), 'AR-X', '2026-03-10').dailyRateArs;
const planCosting = (amountArs) => aPlan({ otherCosts: [{ name: 'Peaje', amountArs }] });

function merge(own, incoming) {
  for (const [key, record] of incoming) {
    if (!own.has(key) || record.step > own.get(key).step) own.set(key, record);
  }
}

/**
 * Each starts an action from what its tab has on screen, which may be out of date. It gives the
 * action's promise and its effect once confirmed, or nothing if there is nothing to act on.
 */
export const ACTIONS = {
  save({ app, step, serial }) {
    const trip = { rate: rateOf(app), cost: serial, step };
    app.services.newId = () => `trip-${serial}`;
    const done = app.saveDraft(priceTrip(planCosting(serial), 'standard', bookOf(app)));
    return { done, effect: ({ trips }) => trips.set(`trip-${serial}`, trip) };
  },

  edit({ app, step, serial, pick }) {
    const shown = oneOf(app.state().trips, pick);
    if (!shown) return undefined;
    const trip = { rate: shown.dailyRateArs, cost: serial, step };
    app.services.newId = () => `trip-${serial}`;
    app.startEdit(shown);
    const done = app
      .saveDraft(priceEdit(planCosting(serial), shown, bookOf(app)))
      .finally(app.dropDraft);
    return {
      done,
      effect: ({ trips }) => trips.set(trips.has(shown.id) ? shown.id : `trip-${serial}`, trip),
    };
  },

  delete({ app, tab, pick }) {
    const id = oneOf(app.state().trips, pick)?.id;
    function effect({ trips, undo }) {
      if (trips.has(id)) undo[tab] = [[id, trips.get(id)], ...undo[tab]];
      trips.delete(id);
    }
    return id && { done: app.deleteTrips([id]), effect };
  },

  undo({ app, tab }) {
    function effect({ trips, undo }) {
      for (const [id, trip] of undo[tab]) if (!trips.has(id)) trips.set(id, trip);
      undo[tab] = [];
    }
    return { done: app.undoDelete(), effect };
  },

  recalculate({ app, step }) {
    const ids = app.state().trips.map((trip) => trip.id);
    const rate = rateOf(app);
    function effect({ trips }) {
      for (const [id, trip] of trips) {
        if (ids.includes(id) && trip.rate !== rate) trips.set(id, { ...trip, rate, step });
      }
    }
    return { done: app.recalculateTrips(ids, bookOf(app)), effect };
  },

  saveTable({ app, step, serial, pick }) {
    const effectiveDate = oneOf(TABLE_DATES, pick);
    const replacing = app.state().settings.companyRates[pick % 4];
    function effect({ tables }) {
      tables.delete(replacing?.effectiveDate);
      tables.set(effectiveDate, { rate: 1_000 * serial, step });
    }
    return {
      done: app.saveCompanyTable({ effectiveDate, rates: { 'AR-X': 1_000 * serial } }, replacing),
      effect,
    };
  },

  deleteTable({ app, pick }) {
    const date = oneOf(TABLE_DATES, pick);
    return { done: app.deleteCompanyTable(date), effect: ({ tables }) => tables.delete(date) };
  },

  restore({ app, pick, backups }) {
    const { file, model } = oneOf(backups, pick);
    let hasTrips = true;
    // When even taking the tables back fails, the user is told that they alone were stored.
    const done = app.restore(file).catch((error) => {
      if (reasonOf(error) !== 'ratesOnly') throw error;
      hasTrips = false;
    });
    function effect({ trips, tables }) {
      merge(tables, model.tables);
      if (hasTrips) merge(trips, model.trips);
    }
    return { done, effect };
  },

  changeTheme: ({ app }) => ({ done: app.setAppearance({ theme: 'dark' }), effect() {} }),
  retry: ({ app }) => ({ done: app.reload(), effect() {} }),
};
