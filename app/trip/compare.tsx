import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';
import { Columns } from '@/components/ui/common/Columns';
import { Page } from '@/components/ui/common/Page';
import { NoEstimate } from '@/components/ui/estimate/NoEstimate';
import { RegionRanking } from '@/components/ui/estimate/RegionRanking';
import { useActions, useServices } from '@/hooks/use-app-state';
import { useDraftPricing, useDraftQuote } from '@/hooks/use-draft-quote';
import { useWords } from '@/hooks/use-words';
import type { ProvinceCode } from '@/lib/rates/provinces';
import { compareProvinces } from '@/lib/trips/comparison';
import { isTour } from '@/lib/trips/trip';

export function CompareScreen(): ReactNode {
  const quote = useDraftQuote();
  const price = useDraftPricing();
  const { chooseDestination } = useActions();
  const { feel } = useServices();
  const navigation = useNavigation();
  const { t } = useWords();
  if (!quote || !price || isTour(quote)) return <NoEstimate title={t('compare.title')} />;

  function choose(code: ProvinceCode): void {
    feel('choice');
    chooseDestination(code);
    navigation.goBack();
  }

  const regions = compareProvinces(quote, price).map(([region, alternatives]) => (
    <RegionRanking
      key={region}
      region={region}
      alternatives={alternatives}
      current={quote.provinceCode}
      onChoose={choose}
    />
  ));

  return (
    <Page isWide title={t('compare.title')}>
      <AppText variant="supporting" tone="secondary">
        {t('compare.lead')}
      </AppText>
      <Columns>
        <Stack gap="xl">{regions.slice(0, regions.length / 2)}</Stack>
        <Stack gap="xl">{regions.slice(regions.length / 2)}</Stack>
      </Columns>
    </Page>
  );
}
