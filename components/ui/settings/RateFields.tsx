import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/design/icons';
import { Row, Stack } from '@/components/design/Stack';
import { Columns } from '@/components/ui/common/Columns';
import { ChoiceTiles } from '@/components/ui/forms/ChoiceTiles';
import { Field } from '@/components/ui/forms/Field';
import { DateField } from '@/components/ui/forms/moment/DateField';
import { useAppearance } from '@/hooks/use-appearance';
import { useFillMode } from '@/hooks/use-fill-mode';
import { useWords } from '@/hooks/use-words';
import type { Words } from '@/lib/i18n/words';
import { FILL_MODES, type FillMode } from '@/lib/input/rate-table-form';
import { PROVINCE_CODES, provincesOf, REGIONS, shortNameOf } from '@/lib/rates/provinces';
import { GroupRateField, type RateGroup } from './GroupRateField';
import { RaiseField } from './RaiseField';

const MODE_ICONS: Record<FillMode, IconName> = {
  all: 'equal',
  region: 'region',
  province: 'place',
  raise: 'percent',
};

const GROUPS: Record<Exclude<FillMode, 'raise'>, (words: Words) => RateGroup[]> = {
  all: ({ t }) => [{ id: 'all', label: t('rateTable.everywhere'), codes: PROVINCE_CODES }],
  region: ({ t }) =>
    REGIONS.map((id) => ({ id, label: t(`regions.${id}`), codes: provincesOf(id) })),
  province: () => PROVINCE_CODES.map((id) => ({ id, label: shortNameOf(id), codes: [id] })),
};

/** A table's start date and its 24 amounts, in whichever of the four ways is quickest. */
export function RateFields({ underDate }: { underDate: ReactNode }): ReactNode {
  const [mode, changeMode] = useFillMode();
  const { hasLargeText } = useAppearance();
  const words = useWords();
  const { t } = words;

  const modes = FILL_MODES.map((value) => ({
    value,
    icon: MODE_ICONS[value],
    title: t(`rateTable.modes.${value}`),
    testID: `fill-${value}`,
  }));

  return (
    <Columns>
      <Stack gap="lg">
        <DateField name="startDate" label={t('rateTable.startDate')} testID="table-date" />
        {underDate}
        <Field label={t('rateTable.fill')}>
          <ChoiceTiles
            label={t('rateTable.fill')}
            choices={modes}
            value={mode}
            onChange={changeMode}
          />
        </Field>
      </Stack>
      {mode === 'raise' ? (
        <RaiseField />
      ) : (
        <Row wraps align="flex-start">
          {GROUPS[mode](words).map((group) => (
            <View key={group.id} style={[styles.cell, hasLargeText && styles.wholeRow]}>
              <GroupRateField {...group} />
            </View>
          ))}
        </Row>
      )}
    </Columns>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 160 },
  wholeRow: { flexBasis: '100%' },
});
