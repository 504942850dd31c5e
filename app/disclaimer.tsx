import type { ReactNode } from 'react';
import { Welcome } from '@/components/ui/common/Welcome';
import { useActions } from '@/hooks/use-app-state';
import { useFeedback } from '@/hooks/use-feedback';

export function DisclaimerScreen(): ReactNode {
  const { acceptDisclaimer } = useActions();
  const { attempt } = useFeedback();
  return <Welcome onAccept={() => attempt('settings', acceptDisclaimer)} />;
}
