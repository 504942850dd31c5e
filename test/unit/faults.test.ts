import * as fc from 'fast-check';
import { diskWith, startApp, storedSettings, storedTrips } from '../fakes/services';
import { ACTIONS, copyOf, describeData, describeModel, emptyModel } from '../support/fault-model';

const RUNS = Number(process.env.FAULT_RUNS ?? 300);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const rarely = (value, otherwise) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight: 6 }, { arbitrary: value, weight: 1 });

/** In the two masks, bit n says whether the action's nth read or write fails. */
const move = fc.record({
  name: fc.constantFrom('save', 'save', 'restart', ...Object.keys(ACTIONS)),
  pick: fc.nat(23),
  failedReads: rarely(fc.nat(7), 0),
  failedWrites: rarely(fc.nat(31), 0),
  stalls: fc.array(fc.nat(12), { minLength: 1, maxLength: 3 }),
});

const sequence = fc.record({
  quirks: fc.constantFrom(undefined, 'ios', 'android'),
  steps: fc.array(
    fc.record({
      // One move for each tab, made at the same time.
      moves: fc.tuple(fc.option(move), fc.option(move)),
      freeSpace: rarely(fc.nat(900), Infinity),
    }),
    { maxLength: 16, size: 'max' },
  ),
});

function misbehave(faults, { failedReads, failedWrites, stalls }) {
  let [reads, writes, calls] = [0, 0, 0];
  faults.read = () => Boolean((failedReads >> reads++) & 1);
  faults.write = () => Boolean((failedWrites >> writes++) & 1);
  faults.stall = async () => {
    for (let turns = stalls[calls++ % stalls.length]; turns > 0; turns -= 1) await undefined;
  };
  return faults;
}

async function play({ quirks, steps }) {
  const disk = diskWith();
  const tabs = [
    await startApp({ disk, faults: { quirks } }),
    await startApp({ disk, faults: { quirks } }),
  ];
  const backups = [];
  let model = emptyModel();

  for (const [step, { moves, freeSpace }] of steps.entries()) {
    disk.capacity = disk.used + freeSpace;
    backups.push({
      model,
      file: { trips: storedTrips(disk), companyRates: [], ...storedSettings(disk) },
    });

    const outcomes = moves.map(async (chosen, tab) => {
      if (!chosen) return undefined;
      if (chosen.name === 'restart') {
        tabs[tab] = await startApp({ disk, faults: misbehave({ quirks }, chosen) });
        return ({ undo }) => (undo[tab] = []);
      }
      const app = tabs[tab];
      app.clock.time = Date.UTC(2026, 2, 5) + 10 * step;
      misbehave(app.faults, chosen);
      const action = ACTIONS[chosen.name]({
        app,
        tab,
        step,
        backups,
        pick: chosen.pick,
        serial: 2 * step + tab + 1,
      });
      return action?.done.then(
        () => action.effect,
        () => undefined,
      );
    });
    const confirmed = (await Promise.all(outcomes)).filter(Boolean);

    // Storage must hold exactly what the confirmed actions give, in one order or the other.
    const candidates = [confirmed, [...confirmed].reverse()].map((effects) => {
      const next = copyOf(model);
      for (const effect of effects) effect(next);
      return next;
    });
    const stored = describeData(storedTrips(disk), storedSettings(disk));
    const undoable = tabs.map((app) =>
      (app.state().undo?.deletions.flat() ?? []).map(({ item }) => item),
    );
    model = candidates.find(
      (next) =>
        describeModel(next) === stored &&
        next.undo.every(
          (trips, tab) => describeModel({ trips, tables: [] }) === describeData(undoable[tab], {}),
        ),
    );
    if (!model)
      throw new Error(
        `Step ${step} stored ${stored}, not ${candidates.map(describeModel).join(' or ')}`,
      );
  }

  const { trips, settings } = (await startApp({ disk })).state();
  expect(describeData(trips, settings)).toBe(describeModel(model));
}

test(
  'whatever two tabs do over faulty storage, what was confirmed and not deleted is there after a restart',
  () => fc.assert(fc.asyncProperty(sequence, play), { seed: SEED, numRuns: RUNS }),
  60_000 + 100 * RUNS,
);
