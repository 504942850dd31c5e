import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/common/Notice';
import { useAppState } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import { dateRange } from '@/lib/i18n/calendar-words';
import { routeName } from '@/lib/i18n/trip-words';
import { findOverlap } from '@/lib/trips/labels';
import type { Plan } from '@/lib/trips/trip';

export function OverlapNotice({ plan }: { plan: Plan }): ReactNode {
  const other = useAppState(({ trips, draft }) => findOverlap(trips, plan, draft.editing?.id));
  const { t, language } = useWords();
  if (!other) return null;

  const trip = `${routeName(other)}, ${dateRange(other, language)}`;
  return <Notice tone="warning" text={t('result.overlap', { trip })} />;
}
