export const TRIPS_KEY = 'legua.trips';
export const SETTINGS_KEY = 'legua.settings';

/** Texts by key on the device. Any call may reject. What keeps the data safe is in `vault.ts`. */
export interface TripStore {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Runs the task while no other browser tab runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Tells when another browser tab has written. Returns the way to stop listening. */
  onOutsideChange(listener: () => void): () => void;
}
