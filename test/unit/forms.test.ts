import { planFromForm } from '@/lib/input/plan-from-form';
import { fittingMode, tableFromForm, writeRates } from '@/lib/input/rate-table-form';
import { BLANK_FORM, followDeparture, formFor } from '@/lib/input/trip-form';
import { aPlan, at, TOUR } from '../fixtures/trips';

const problemsOf = (schema, form) =>
  Object.fromEntries(
    (schema.safeParse(form).error?.issues ?? []).map((issue) => [
      issue.path.join('.'),
      issue.message,
    ]),
  );

describe('the Calculator', () => {
  const filled = (fields) => ({ ...formFor(aPlan()), ...fields });
  const problems = (fields) => problemsOf(planFromForm, filled(fields));
  const stops = (...dates) => dates.map((from) => ({ provinceCode: 'AR-M', from }));

  test('needs both moments and the province', () => {
    expect(Object.keys(problemsOf(planFromForm, BLANK_FORM))).toEqual([
      'departure.date',
      'departure.time',
      'return.date',
      'return.time',
      'provinceCode',
    ]);
  });

  test.each([
    ['09/03/2026', '20:00', 'returnNotAfter'],
    ['10/03/2026', '08:05', 'returnNotAfter'],
    ['08/06/2026', '08:00', undefined],
    ['08/06/2026', '08:15', 'tripTooLong'],
  ])('judges a return on %s at %s under Return, even with no province', (date, time, problem) => {
    expect(problems({ return: { date, time }, provinceCode: null })['return.date']).toBe(problem);
  });

  test('makes the label one trimmed line, or null', () => {
    expect(planFromForm.parse(filled({ label: '  Ruta\r\n\tMendoza ' })).label).toBe(
      'Ruta Mendoza',
    );
    expect(planFromForm.parse(filled({ label: ' ' })).label).toBeNull();
    expect(problems({ label: ` ${'ñ'.repeat(60)} ` })).toEqual({});
    expect(problems({ label: 'ñ'.repeat(61) })).toEqual({ label: 'labelTooLong' });
  });

  test.each([
    [{ stops: stops('10/03/2026') }, { 'stops.0.from': 'stopTooEarly' }],
    [{ stops: stops('13/03/2026') }, { 'stops.0.from': 'stopTooLate' }],
    [
      { stops: stops('12/03/2026'), return: { date: '12/03/2026', time: '0' } },
      { 'stops.0.from': 'stopTooLate' },
    ],
    [{ stops: stops('12/03/2026', '11/03/2026') }, { 'stops.1.from': 'stopOutOfOrder' }],
    [{ stops: stops('11/03/2026', '11/03/2026') }, { 'stops.1.from': 'stopOutOfOrder' }],
    [{ kilometres: '100' }, { kmRate: 'numberMissing' }],
    [{ distanceMode: 'only', kmRate: '93' }, { kilometres: 'numberMissing' }],
    [{ otherCosts: [{ name: '', amount: '500' }] }, { 'otherCosts.0.name': 'nameMissing' }],
  ])('refuses %j', (fields, expected) => expect(problems(fields)).toEqual(expected));

  test('ignores blank rows and a remembered rate with no kilometres', () => {
    const fields = {
      kmRate: '93,09',
      stops: [{ provinceCode: null, from: '' }],
      otherCosts: [{ name: '', amount: '' }],
    };
    expect(planFromForm.parse(filled(fields))).toEqual(aPlan());
  });

  test('moves the return and the stops with the departure', () => {
    const moved = followDeparture(formFor(aPlan(TOUR)), at('03-09 07:00'), at('04-06 09:00'));
    expect(moved.return).toEqual({ date: '10/04/2026', time: '21:00' });
    expect(moved.stops.map((stop) => stop.from)).toEqual(['07/04/2026', '09/04/2026']);
  });
});

describe('a company table', () => {
  const schema = tableFromForm(['2026-04-01']);
  const filled = (fields) => ({
    startDate: '1/5/26',
    mode: 'province',
    percent: '',
    rates: { 'AR-X': '$ 40.100' },
    ...fields,
  });

  test('leaves out blank provinces', () => {
    expect(schema.parse(filled({}))).toEqual({
      effectiveDate: '2026-05-01',
      rates: { 'AR-X': 40_100 },
    });
  });

  test('is raised exactly, half up', () => {
    expect(schema.parse(filled({ mode: 'raise', percent: '0,5' })).rates).toEqual({
      'AR-X': 40_301,
    });
  });

  test.each([
    [{ startDate: '01/04/2026' }, { startDate: 'dateTaken' }],
    [{ rates: { 'AR-X': '0' } }, { 'rates.AR-X': 'notPositive' }],
    [{ rates: {} }, { 'rates.AR-X': 'numberMissing' }],
    [{ mode: 'raise', percent: '1', rates: { 'AR-X': '100000000' } }, { percent: 'raiseTooLarge' }],
    [{ mode: 'raise', percent: '1', rates: { 'AR-X': 'x' } }, { percent: 'nothingToRaise' }],
  ])('refuses %j', (fields, expected) =>
    expect(problemsOf(schema, filled(fields))).toMatchObject(expected),
  );

  test('opens in the mode with the fewest fields that shows it whole', () => {
    expect(fittingMode(writeRates(() => 5))).toBe('all');
    expect(fittingMode(writeRates((code) => (['AR-B', 'AR-C'].includes(code) ? 6 : 5)))).toBe(
      'region',
    );
    expect(fittingMode(writeRates((code) => (code === 'AR-B' ? 6 : 5)))).toBe('province');
  });
});
