const JANUARY_OFFSETS = {
  'America/Argentina/Buenos_Aires': 180,
  'America/Santiago': 180,
  'Pacific/Auckland': -780,
};

/** Runs the tests once with the device in each zone. */
export function inEachZone(tests: () => void) {
  describe.each(Object.entries(JANUARY_OFFSETS))('on a device in %s', (zone, offset) => {
    beforeAll(() => {
      globalThis.setDeviceZone(zone);
      expect(new Date('2026-01-15').getTimezoneOffset()).toBe(offset);
    });
    tests();
  });
}
