import type { ReactNode } from 'react';
import { PickerBox } from '@/components/design/PickerBox';
import { Sheet } from '@/components/design/Sheet';
import { useServices } from '@/hooks/use-app-state';
import { useFormField } from '@/hooks/use-form-field';
import { useSheet } from '@/hooks/use-sheet';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { PROVINCES, type ProvinceCode } from '@/lib/rates/provinces';
import { Field, type BoundFieldProps } from '../Field';
import { ProvinceList } from './ProvinceList';

interface Props extends BoundFieldProps {
  /** The date whose rates the list shows. Today by default. */
  date: IsoDate | undefined;
}

export function ProvinceField({ name, label, date, testID }: Props): ReactNode {
  const { value, error, onChange } = useFormField<ProvinceCode | null>(name);
  const sheet = useSheet();
  const { feel } = useServices();
  const { t } = useWords();

  function choose(code: ProvinceCode): void {
    feel('choice');
    sheet.close();
    onChange(code);
  }

  return (
    <Field label={label} error={error}>
      <PickerBox
        icon="place"
        label={label}
        value={value ? PROVINCES[value].name : undefined}
        placeholder={t('province.choose')}
        isInvalid={Boolean(error)}
        onPress={sheet.open}
        testID={testID}
      />
      <Sheet control={sheet} title={label} holdsList>
        {/* Not even named while closed, which keeps the picker's code out of start-up. */}
        {sheet.isOpen && <ProvinceList value={value} date={date} onChoose={choose} />}
      </Sheet>
    </Field>
  );
}
