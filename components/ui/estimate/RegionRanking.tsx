import type { ReactNode } from 'react';
import { ListPanel } from '@/components/design/Panel';
import { EntryRow } from '@/components/ui/common/EntryRow';
import { Section } from '@/components/ui/common/Section';
import type { Tone } from '@/constants/palette';
import { useWords } from '@/hooks/use-words';
import { formatDifference } from '@/lib/i18n/format';
import { PROVINCES, type ProvinceCode, type Region } from '@/lib/rates/provinces';
import type { Alternative } from '@/lib/trips/comparison';

interface Props {
  region: Region;
  alternatives: Alternative[];
  current: ProvinceCode;
  onChoose(code: ProvinceCode): void;
}

/** One region's part of the comparison. */
export function RegionRanking({ region, alternatives, current, onChoose }: Props): ReactNode {
  const { t } = useWords();

  function remarkOn({ provinceCode, differenceArs }: Alternative): {
    note: string;
    noteTone?: Tone;
  } {
    if (provinceCode === current) return { note: t('compare.current'), noteTone: 'accent' };
    if (differenceArs === 0) return { note: t('compare.same') };
    return {
      note: formatDifference(differenceArs),
      noteTone: differenceArs < 0 ? 'positive' : 'warning',
    };
  }

  return (
    <Section title={t(`regions.${region}`)}>
      <ListPanel>
        {alternatives.map((alternative) => {
          const { provinceCode, standardArs, proportion } = alternative;
          return (
            <EntryRow
              key={provinceCode}
              onPress={() => onChoose(provinceCode)}
              title={PROVINCES[provinceCode].name}
              {...remarkOn(alternative)}
              amountArs={standardArs}
              isStressed={provinceCode === current}
              meter={{ region, proportion }}
              amountTestID={`compare-${provinceCode}`}
            />
          );
        })}
      </ListPanel>
    </Section>
  );
}
