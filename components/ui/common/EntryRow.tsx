import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { Meter, type MeterProps } from '@/components/design/Meter';
import { Touchable } from '@/components/design/Touchable';
import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/spacing';
import { useAppearance } from '@/hooks/use-appearance';
import type { Entry } from '@/lib/i18n/trip-words';

interface Props extends Entry {
  meter?: MeterProps;
  isStressed?: boolean;
  noteTone?: Tone;
  amountTestID?: string;
  onPress?(): void;
}

/** A name, a note and an amount, over a bar if it is one of a ranking. */
export function EntryRow(props: Props): ReactNode {
  const { title, note, amountArs, meter, isStressed, noteTone = 'secondary', amountTestID } = props;
  const { hasLargeText } = useAppearance();
  const Frame = props.onPress ? Touchable : View;

  return (
    <Frame accessible style={styles.row} onPress={props.onPress}>
      <View style={hasLargeText ? styles.ownLine : styles.words}>
        <AppText variant={isStressed ? 'strong' : 'body'}>{title}</AppText>
        {note ? (
          <AppText variant="caption" tone={noteTone}>
            {note}
          </AppText>
        ) : null}
      </View>
      <Amount pesos={amountArs} testID={amountTestID} />
      {meter && <Meter {...meter} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, minWidth: 104 },
  ownLine: { width: '100%' },
});
