import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { DayPicker } from 'react-day-picker';
import { enGB } from 'react-day-picker/locale/en-GB';
import { es } from 'react-day-picker/locale/es';
import { usePalette } from '@/hooks/use-appearance';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { toLocalNoon, type IsoDate } from '@/lib/allowance/wall-time';
import { calendarStyles } from './calendar-styles';

interface Props {
  selected: IsoDate | undefined;
  near: IsoDate | undefined;
  onPick(date: IsoDate): void;
}

const LOCALES = { es, en: enGB };

/** The browser's month view. It is a chunk of its own, loaded when first opened. */
export default function Calendar({ selected, near, onPick }: Props): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const { language } = useWords();

  return (
    <>
      <style>{calendarStyles(palette)}</style>
      <DayPicker
        mode="single"
        required
        autoFocus
        fixedWeeks
        showOutsideDays
        locale={LOCALES[language]}
        today={toLocalNoon(today)}
        defaultMonth={toLocalNoon(selected ?? near ?? today)}
        selected={selected ? toLocalNoon(selected) : undefined}
        onSelect={(date) => onPick(lightFormat(date, 'yyyy-MM-dd'))}
      />
    </>
  );
}
