import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/ui/forms/moment/DateField';
import { ProvinceField } from '@/components/ui/forms/province/ProvinceField';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { readDate } from '@/lib/input/typed-moment';
import { RepeatedFields } from './RepeatedFields';

interface Props {
  departureDate: IsoDate | undefined;
}

export function StopFields({ departureDate }: Props): ReactNode {
  return (
    <RepeatedFields
      name="stops"
      blankRow={{ provinceCode: null, from: '' }}
      renderRow={(index) => <StopRow index={index} departureDate={departureDate} />}
    />
  );
}

function StopRow({ index, departureDate }: Props & { index: number }): ReactNode {
  const from: string = useWatch({ name: `stops.${index}.from` }) ?? '';
  const { t } = useWords();
  const number = index + 1;

  return (
    <>
      <ProvinceField
        name={`stops.${index}.provinceCode`}
        label={t('stops.row', { number })}
        date={readDate(from).value ?? departureDate}
        testID={`stop-${number}-province`}
      />
      <DateField
        name={`stops.${index}.from`}
        label={t('stops.from')}
        near={departureDate}
        testID={`stop-${number}-date`}
      />
    </>
  );
}
