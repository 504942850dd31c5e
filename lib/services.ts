import type { TripStore } from '@/lib/storage/trip-store';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PrintablePage {
  /** Without an extension. */
  name: string;
  html: string;
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  deliver(file: OutgoingFile): Promise<void>;
  /** Shares an A4 PDF on a phone, and opens the print dialog in a browser. */
  print(page: PrintablePage): Promise<void>;
  /** Gives nothing when the user cancels. */
  pick(): Promise<PickedFile | undefined>;
  /** Removes the copies that the other three leave inside the app. */
  clearCache(): Promise<void>;
}

/** Holds the unsaved form and the filters across a reload of the page. */
export interface Shelf {
  take(): unknown;
  put(view: unknown): void;
}

/** All that Legua needs from the outside world. An entry point hands it to the root component. */
export interface Services {
  tripStore: TripStore;
  /** Not yet validated. */
  rateTable: unknown;
  files: Files;
  shelf?: Shelf;
  appVersion: string;
  now(): Date;
  newId(): string;
  /** Where there is no share sheet, the text is copied instead. */
  shareText(text: string): Promise<'offered' | 'copied'>;
  /** Haptic feedback. Never awaited, and never fails. */
  feel(kind: 'choice' | 'success'): void;
}
