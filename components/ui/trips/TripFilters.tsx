import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/design/Chip';
import { LineIcon } from '@/components/design/LineIcon';
import { RoundButton } from '@/components/design/RoundButton';
import { Row } from '@/components/design/Stack';
import { TextBox } from '@/components/design/TextBox';
import { SPACE } from '@/constants/spacing';
import { useActions, useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { scopeName } from '@/lib/i18n/report-words';
import { FilterChip } from './FilterChip';

export function TripFilters(): ReactNode {
  const { search = '', label, through, withExtras } = useAppState((state) => state.filter);
  const { refineFilter } = useActions();
  const words = useWords();
  const { t } = words;
  // These are set only by a tap on a row of the report.
  const fromReport = scopeName({ label, through, withExtras }, words);

  const clearSearch = (
    <RoundButton
      icon="close"
      tone="plain"
      label={t('trips.clearSearch')}
      onPress={() => refineFilter({ search: '' })}
    />
  );

  return (
    <Row wraps gap="xs" style={styles.filters}>
      <View style={styles.search}>
        <TextBox
          role="searchbox"
          aria-label={t('trips.search')}
          placeholder={t('trips.searchHint')}
          returnKeyType="search"
          value={search}
          onChangeText={(text) => refineFilter({ search: text })}
          before={<LineIcon name="search" tone="secondary" size={20} />}
          button={search !== '' && clearSearch}
          testID="trips-search"
        />
      </View>
      <FilterChip part="provinceCode" />
      <FilterChip part="month" />
      {fromReport !== '' && (
        <Chip
          isActive
          icon="close"
          label={fromReport}
          aria-label={`${t('trips.removeFilter')}: ${fromReport}`}
          onPress={() =>
            refineFilter({ label: undefined, through: undefined, withExtras: undefined })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { columnGap: SPACE.sm },
  search: { flexGrow: 1, flexBasis: 288 },
});
