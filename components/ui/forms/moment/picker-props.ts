import type { ReactNode } from 'react';
import type { IsoDate, WallTime } from '@/lib/allowance/wall-time';
import type { BoundFieldProps } from '../Field';

export interface DateFieldProps extends BoundFieldProps {
  /** Where the picker opens while the field is empty. Today by default. */
  near?: IsoDate;
}

/** What the iOS and the Android picker both take. */
export interface SystemPickerProps {
  title: string;
  hasTime: boolean;
  /** Asked each time the picker opens. */
  startAt(): WallTime;
  onPick(moment: WallTime): void;
  /** Draws the field, given the way to open the picker. */
  children(open: () => void): ReactNode;
}
