import { inArgentina } from '@/lib/allowance/wall-time';
import { readDate, readMoment, readTime, tidyMoment } from '@/lib/input/typed-moment';
import { readNumber, writeNumber } from '@/lib/input/typed-number';
import { inEachZone } from '../support/zones';

inEachZone(() => {
  test.each([
    '10/03/2026',
    '10/3/26',
    '10-03-2026',
    '2026-03-10',
    '10.3.2026',
    '10032026',
    '100326',
    ' 10 / 03 / 2026\u00a0',
  ])('“%s” is 10 March 2026', (text) => expect(readDate(text)).toEqual({ value: '2026-03-10' }));

  test.each([
    ['31/02/2026', 'dateUnreal'],
    ['29/02/2026', 'dateUnreal'],
    ['03/25/2026', 'dateUnreal'],
    ['10/03', 'dateFormat'],
    ['10/03/202', 'dateFormat'],
    ['10/03/1026', 'yearRange'],
    [' ', 'dateMissing'],
  ])('the date “%s” is refused as %s', (text, problem) =>
    expect(readDate(text)).toEqual({ problem }),
  );

  test.each([
    ...['8', '8:00', '0800', '800', '08:00:00', '8 hs', '8 a. m.', '8:07'].map((text) => [
      text,
      '2026-09-06T08:00:00',
    ]),
    ...['8.30', '8,30', '8h30', '8:23'].map((text) => [text, '2026-09-06T08:30:00']),
    ['8 PM', '2026-09-06T20:00:00'],
    ['12 am', '2026-09-06T00:00:00'],
    ['23:53', '2026-09-07T00:00:00'],
    ['24:00', '2026-09-07T00:00:00'],
  ])('the time “%s” is priced as %s', (time, moment) =>
    expect(readMoment({ date: '6/9/26', time })).toBe(moment),
  );

  test('what is shown becomes what is priced', () => {
    expect(tidyMoment({ date: '31/12/26', time: '23:53' })).toEqual({
      date: '01/01/2027',
      time: '00:00',
    });
    expect(tidyMoment({ date: '', time: '23:53' })).toEqual({ date: '', time: '23:53' });
  });

  test('the present is read on an Argentine clock', () => {
    expect(inArgentina(new Date('2026-03-01T01:30:59Z'))).toBe('2026-02-28T22:30:00');
  });
});

test.each([
  ['25', 'timeUnreal'],
  ['8:60', 'timeUnreal'],
  ['13 pm', 'timeUnreal'],
  ['8.5', 'timeFormat'],
])('the time “%s” is refused as %s', (text, problem) =>
  expect(readTime(text)).toEqual({ problem }),
);

test.each([
  ...[
    '44000',
    '44.000',
    '$ 44.000',
    '44.000,00',
    '$\u00a044.000',
    '44 000',
    '44,000.00',
    '44000.00',
    '$44.000.-',
    'ARS 44000',
  ].map((text) => [text, 'pesos', 44_000]),
  ['100.000.000', 'pesos', 100_000_000],
  ['1.400 km', 'kilometres', 1_400],
  ['150,5', 'kilometres', 150.5],
  ['93,09', 'kmRate', 93.09],
  ['93.09', 'kmRate', 93.09],
  ['93,091', 'kmRate', 93.091],
  ['0.125', 'kmRate', 0.125],
  ['$ 1.093,09155/km', 'kmRate', 1_093.09155],
  ['+31,5 %', 'percent', 31.5],
  ['31.5', 'percent', 31.5],
])('“%s” as %s is %d', (text, kind, value) => expect(readNumber(text, kind)).toEqual({ value }));

test.each([
  ['44,000', 'pesos', 'pesosAmbiguous'],
  ['44.000,50', 'pesos', 'pesosDecimals'],
  ['44.0000', 'pesos', 'pesosDecimals'],
  ['4400.000', 'pesos', 'pesosDecimals'],
  ['100.000.001', 'pesos', 'pesosTooLarge'],
  ['0', 'pesos', 'notPositive'],
  ['$ -5', 'pesos', 'notPositive'],
  ['4e4', 'pesos', 'numberFormat'],
  ['4.40.00', 'pesos', 'numberFormat'],
  ['1,400', 'kilometres', 'kilometresAmbiguous'],
  ['93.091', 'kmRate', 'kmRateAmbiguous'],
  ['1,250', 'kmRate', 'kmRateAmbiguous'],
  ['93,091555', 'kmRate', 'kmRateDecimals'],
  ['1.000', 'percent', 'percentAmbiguous'],
])('“%s” as %s is refused as %s', (text, kind, problem) =>
  expect(readNumber(text, kind)).toEqual({ problem }),
);

test.each([1_250, 1.255, 93.091, 0.00001])(
  'a rate of %d is written so that it reads back',
  (value) => {
    expect(readNumber(writeNumber(value, 'kmRate'), 'kmRate')).toEqual({ value });
  },
);
