import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/ui/common/Loading';
import { Notice } from '@/components/ui/common/Notice';
import type { FormField } from '@/hooks/use-form-field';
import { useSheet } from '@/hooks/use-sheet';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { formatDate } from '@/lib/i18n/format';
import { readDate } from '@/lib/input/typed-moment';
import { TypedBox } from './TypedBox';

interface Props {
  field: FormField;
  label: string;
  near?: IsoDate;
  onTidy(): void;
  onPick(text: string): void;
  testID: string;
}

// It can be missing only if the connection drops during the very first visit.
const Calendar = lazy(() => import('./Calendar').catch(() => ({ default: MissingCalendar })));

export function DateBox({ label, near, onPick, ...box }: Props): ReactNode {
  const sheet = useSheet();
  const { t } = useWords();

  function pick(date: IsoDate): void {
    sheet.close();
    onPick(formatDate(date));
  }

  return (
    <TypedBox
      {...box}
      sheet={sheet}
      icon="calendar"
      aria-label={t('moment.dateOf', { field: label })}
      buttonLabel={t('moment.openCalendar', { field: label })}
      placeholder={t('moment.datePattern')}
    >
      <View style={styles.month}>
        <Suspense fallback={<Loading />}>
          <Calendar selected={readDate(box.field.value).value} near={near} onPick={pick} />
        </Suspense>
      </View>
    </TypedBox>
  );
}

function MissingCalendar(): ReactNode {
  return <Notice tone="warning" text={useWords().t('failures.picker')} />;
}

const styles = StyleSheet.create({
  month: { justifyContent: 'center', minHeight: 344 },
});
