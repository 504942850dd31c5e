import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { Meter, type MeterProps } from '@/components/design/Meter';
import { Split } from '@/components/design/Split';
import { Stack } from '@/components/design/Stack';
import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';
import type { Entry } from '@/lib/i18n/trip-words';

interface Props extends Entry {
  meter?: MeterProps;
  isStressed?: boolean;
  noteTone?: Tone;
  amountTestID?: string;
}

/** A name, a note and an amount, over a bar if it is one of a ranking. */
export function EntryRow(props: Props): ReactNode {
  const { title, note, amountArs, meter, isStressed, noteTone = 'secondary', amountTestID } = props;
  return (
    <Stack gap="sm" accessible style={styles.row}>
      <Split shares={[1, 0]} align="center">
        <Stack gap="none">
          <AppText variant={isStressed ? 'strong' : 'body'}>{title}</AppText>
          {note ? (
            <AppText variant="caption" tone={noteTone}>
              {note}
            </AppText>
          ) : null}
        </Stack>
        <Amount pesos={amountArs} testID={amountTestID} />
      </Split>
      {meter && <Meter {...meter} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
});
