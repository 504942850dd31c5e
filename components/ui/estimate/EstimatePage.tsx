import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Deferred } from '@/components/design/Deferred';
import { RoundButton } from '@/components/design/RoundButton';
import { Stack } from '@/components/design/Stack';
import { Columns } from '@/components/ui/common/Columns';
import { FactList } from '@/components/ui/common/FactList';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { Page } from '@/components/ui/common/Page';
import { Section } from '@/components/ui/common/Section';
import { useAppearance } from '@/hooks/use-appearance';
import { useExports } from '@/hooks/use-exports';
import { useWords } from '@/hooks/use-words';
import { DAY } from '@/lib/allowance/wall-time';
import { basisOf } from '@/lib/i18n/trip-words';
import type { Quote } from '@/lib/trips/trip';
import { Breakdown } from './Breakdown';
import { EstimateHeader } from './EstimateHeader';
import { RangeRows } from './RangeRows';
import { StaySummary } from './StaySummary';

interface Props {
  title: string;
  quote: Quote;
  /** Notices and fields: under the header, or at a desk beside it. */
  children: ReactNode;
  /** Menu rows of this screen's own, after the one for the PDF. */
  moreActions: ReactNode;
  footer: ReactNode;
}

const SHORT_TRIP = 31 * DAY;

/** The body that Result and Trip detail share. */
export function EstimatePage({ title, quote, children, moreActions, footer }: Props): ReactNode {
  const { shareEstimate, printEstimate } = useExports();
  const { isDesk } = useAppearance();
  const words = useWords();
  const { t } = words;

  const share = (
    <RoundButton
      icon="share"
      label={t('estimate.share')}
      onPress={() => shareEstimate(quote)}
      testID="share"
    />
  );

  return (
    <Page title={title} isWide actions={share} footer={footer}>
      <Columns>
        <Stack gap="xl">
          <Stack>
            <EstimateHeader quote={quote} />
            <StaySummary quote={quote} />
            {!isDesk && children}
          </Stack>
          <RangeRows quote={quote} />
        </Stack>
        <Stack gap="xl">
          {isDesk && children}
          <Deferred isImmediate={quote.durationMinutes <= SHORT_TRIP}>
            <Breakdown quote={quote} />
            <Section title={t('estimate.basis')}>
              <FactList facts={basisOf(quote, words)} />
            </Section>
            <Stack>
              <MenuRow
                icon="print"
                title={t('estimate.document')}
                text={t('estimate.documentHint')}
                onPress={() => printEstimate(quote)}
                testID="print"
              />
              {moreActions}
            </Stack>
            <AppText variant="caption" tone="secondary">
              {t('disclaimer.footnote')}
            </AppText>
          </Deferred>
        </Stack>
      </Columns>
    </Page>
  );
}
