import * as fc from 'fast-check';

const ODD_VALUES = [
  undefined,
  null,
  '',
  0,
  -1,
  0.5,
  1e300,
  2 ** 53 - 1,
  true,
  [],
  {},
  'AR-Z',
  'noon',
  '__proto__',
  '2026-02-31',
  '0000-01-01',
  '9999-12-31',
  '2026-03-09T00:00:00',
  '2026-05-01T23:59:00',
  '9999-12-31T23:59:59.999Z',
];

function places(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [[node, key], ...places(node[key])]);
}

/** The value's JSON with a few of its parts replaced, or with its text cut or garbled. */
export function mutationsOf(value) {
  const text = JSON.stringify(value);
  const replacement = fc.oneof(fc.constantFrom(...ODD_VALUES), fc.jsonValue({ maxDepth: 2 }));

  const replaced = fc
    .array(fc.tuple(fc.nat(places(value).length - 1), replacement), { minLength: 1, maxLength: 3 })
    .map((changes) => {
      const copy = JSON.parse(text);
      const spots = places(copy);
      for (const [index, odd] of changes) {
        const [parent, key] = spots[index % spots.length];
        parent[key] = odd;
      }
      return JSON.stringify(copy);
    });

  const garbled = fc
    .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(([start, length, noise]) => text.slice(0, start) + noise + text.slice(start + length));

  return fc.oneof(
    replaced,
    replaced,
    garbled,
    fc.nat(text.length).map((end) => text.slice(0, end)),
  );
}
