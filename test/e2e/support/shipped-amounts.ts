/** Everything in the browser tests that depends on the shipped rate table. Update it with the table. */
export const SHIPPED = {
  version: '2026.02',
  effectiveDate: '01/02/2026',

  /** Córdoba. */
  rate: '$ 40.000',
  economy: '$ 102.000',
  threeDays: '$ 120.000',
  extended: '$ 150.000',
  dayAndAHalf: '$ 60.000',
  twentyDays: '$ 760.000',
  raisedByATenth: '44.000',

  /** Three days in Chubut, and their difference from Córdoba. */
  chubut: '$ 175.500',
  chubutDifference: '+ $ 55.500',

  /** One day in Córdoba, two in Mendoza and two in Neuquén. */
  tour: '$ 252.800',
  tourSubtotals: ['$ 40.000', '$ 95.800', '$ 117.000'],
};
