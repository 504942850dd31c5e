import { useMemo } from 'react';
import type { RateBook } from '@/lib/rates/rate-book';
import { useAppState } from './use-app-state';

/** There is none when the bundled table failed validation. */
export function useRateBook(): RateBook | undefined {
  const bundled = useAppState((state) => state.bundledTable);
  const company = useAppState((state) => state.settings.companyRates);
  return useMemo(() => bundled && { bundled, company }, [bundled, company]);
}
