/** Damaged text is copied to a key such as `legua.trips.recovery.1773140400000` before any write. */

const MARK = '.recovery.';

export function newRecoveryKey(key: string, now: Date, takenKeys: readonly string[]): string {
  let stamp = now.getTime();
  while (takenKeys.includes(key + MARK + stamp)) stamp += 1;
  return key + MARK + stamp;
}

export function recoveryKeysOf(key: string, keys: readonly string[]): string[] {
  return keys.filter((candidate) => candidate.startsWith(key + MARK)).sort();
}

export function copiedAt(recoveryKey: string): Date | undefined {
  const date = new Date(Number(recoveryKey.split(MARK)[1]));
  return Number.isNaN(date.getTime()) ? undefined : date;
}
