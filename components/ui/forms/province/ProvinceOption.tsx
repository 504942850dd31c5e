import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { RenderListItemPropsInterface } from 'react-native-dropdown-picker';
import { Amount } from '@/components/design/Amount';
import { AppText } from '@/components/design/AppText';
import { RegionDot } from '@/components/design/RegionDot';
import { Split } from '@/components/design/Split';
import { Row, Stack } from '@/components/design/Stack';
import { Touchable } from '@/components/design/Touchable';
import { LineIcon } from '@/components/design/LineIcon';
import { RADIUS, SPACE } from '@/constants/spacing';
import { usePalette } from '@/hooks/use-appearance';
import { useWords } from '@/hooks/use-words';
import { PROVINCES, type ProvinceCode } from '@/lib/rates/provinces';

export interface ProvinceItem {
  value: ProvinceCode;
  dailyRateArs: number | undefined;
  /** The one that Enter would choose. */
  isPointedAt: boolean;
}

type Props = RenderListItemPropsInterface<ProvinceCode>;

export function optionId(code: ProvinceCode): string {
  return `province-${code}`;
}

export function ProvinceOption({ item, isSelected, onPress }: Props): ReactElement {
  const { value, dailyRateArs, isPointedAt } = item as ProvinceItem;
  const { accentTint } = usePalette();

  return (
    <Touchable
      role={Platform.OS === 'web' ? 'option' : 'button'}
      id={optionId(value)}
      testID={optionId(value)}
      aria-selected={isSelected}
      style={[styles.option, isPointedAt && { backgroundColor: accentTint }]}
      // The library's types say that it takes the value; its code takes the item.
      onPress={() => onPress(item as never)}
    >
      <ProvinceLine code={value} dailyRateArs={dailyRateArs} isSelected={isSelected} />
    </Touchable>
  );
}

interface LineProps {
  code: ProvinceCode;
  dailyRateArs: number | undefined;
  isSelected: boolean;
}

function ProvinceLine({ code, dailyRateArs, isSelected }: LineProps): ReactNode {
  const { name, region } = PROVINCES[code];
  const { t } = useWords();
  return (
    <Split shares={[1, 0]} align="center">
      <Row>
        <RegionDot region={region} />
        <Stack gap="none" fills>
          <AppText variant={isSelected ? 'strong' : 'body'}>{name}</AppText>
          <AppText variant="caption" tone="secondary">
            {t(`regions.${region}`)}
          </AppText>
        </Stack>
        {isSelected && <LineIcon name="check" tone="accent" size={20} />}
      </Row>
      {dailyRateArs !== undefined && <Amount pesos={dailyRateArs} variant="supporting" />}
    </Split>
  );
}

const styles = StyleSheet.create({
  option: {
    marginHorizontal: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
