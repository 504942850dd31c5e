import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type FlatList, type TextInputKeyPressEvent } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/spacing';
import { TYPE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-appearance';
import { useDraftRates } from '@/hooks/use-draft-quote';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { PROVINCE_CODES, searchProvinces, type ProvinceCode } from '@/lib/rates/provinces';
import { optionId, ProvinceOption, type ProvinceItem } from './ProvinceOption';

interface Props {
  value: ProvinceCode | null;
  date: IsoDate | undefined;
  onChoose(code: ProvinceCode): void;
}

const LIST_ID = 'province-list';
const ignore = (): void => undefined;

/**
 * The dropdown picker's search box and list, held open inside Legua's sheet: the picker's own
 * modal has no insets on Android, no named close button and no form for a desk. Its matching
 * misses "cordoba", so Legua's is used.
 */
export function ProvinceList({ value, date, onChoose }: Props): ReactNode {
  const [search, setSearch] = useState({ text: '', cursor: -1 });
  const list = useRef<FlatList>(null);
  const rateOn = useDraftRates();
  const today = useToday();
  const palette = usePalette();
  const { t } = useWords();

  const codes = searchProvinces(search.text);
  const pointedAt = codes[search.cursor];
  const items = codes.map((code): ProvinceItem => ({
    value: code,
    dailyRateArs: rateOn?.(code, date ?? today).dailyRateArs,
    isPointedAt: code === pointedAt,
  }));

  function moveCursor(event: TextInputKeyPressEvent): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
    if (!step || codes.length === 0) return;
    event.preventDefault();
    const cursor = Math.min(Math.max(search.cursor + step, 0), codes.length - 1);
    setSearch({ ...search, cursor });
    list.current?.scrollToIndex({ index: cursor, viewPosition: 0.5, animated: false });
  }

  // Roles that only a browser has.
  const aria = Platform.OS === 'web' && {
    search: {
      role: 'combobox',
      'aria-expanded': true,
      'aria-controls': LIST_ID,
      'aria-activedescendant': pointedAt && optionId(pointedAt),
    },
    list: {
      id: LIST_ID,
      role: codes.length ? 'listbox' : 'status',
      'aria-label': t('province.choose'),
    },
  };

  return (
    <DropDownPicker
      open
      setOpen={ignore}
      setValue={ignore}
      value={value}
      items={items}
      onSelectItem={(item) => item.value && onChoose(item.value)}
      renderListItem={ProvinceOption}
      listMode="FLATLIST"
      dropDownDirection="BOTTOM"
      showArrowIcon={false}
      searchable
      disableLocalSearch
      onChangeSearchText={(text) => setSearch({ text, cursor: text.trim() ? 0 : -1 })}
      placeholder=""
      searchPlaceholder={t('province.search')}
      translation={{ NOTHING_TO_SHOW: t('province.noMatch') }}
      searchTextInputProps={{
        testID: 'province-search',
        'aria-label': t('province.search'),
        autoComplete: 'off',
        autoCorrect: false,
        blurOnSubmit: false,
        onKeyPress: moveCursor,
        onSubmitEditing: () => pointedAt && onChoose(pointedAt),
        ...(aria && (aria.search as object)),
      }}
      flatListProps={{
        initialNumToRender: PROVINCE_CODES.length,
        keyboardShouldPersistTaps: 'handled',
        // A key can come before the rows are measured, while the cursor is still among the first.
        onScrollToIndexFailed: ignore,
        ...({ ref: list, ...(aria && aria.list) } as object),
      }}
      props={{ style: styles.hidden }}
      containerStyle={styles.fill}
      dropDownContainerStyle={styles.body}
      searchContainerStyle={styles.searchArea}
      searchTextInputStyle={[
        styles.search,
        { color: palette.text, backgroundColor: palette.inset },
      ]}
      searchPlaceholderTextColor={palette.secondary}
      listMessageTextStyle={[styles.message, { color: palette.secondary }]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  fill: { flex: 1 },
  body: {
    position: 'relative',
    top: 0,
    flex: 1,
    maxHeight: '100%',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  searchArea: {
    padding: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 0,
  },
  search: {
    ...TYPE.body.style,
    lineHeight: undefined,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 0,
  },
  message: { ...TYPE.supporting.style, padding: SPACE.lg, textAlign: 'center' },
});
