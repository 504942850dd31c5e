/** Every limit that a user can run into. Messages quote them by these names. */
export const LIMITS = {
  tripDays: 90,
  labelLength: 60,
  stops: 10,
  otherCosts: 10,
  costNameLength: 40,
  pesos: 100_000_000,
  kilometres: 1_000_000,
  kmRate: 10_000,
  percent: 1_000,
  savedTrips: 3_000,
  /** Android writes a value of over 2 MB and then cannot read it. */
  storedBytes: 1_900_000,
  backupMegabytes: 10,
} as const;

export const UNDO_MILLISECONDS = 5_000;
