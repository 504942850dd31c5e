import { use } from 'react';
import { ConfirmContext, type Confirm } from '@/contexts/ConfirmContext';

export function useConfirm(): Confirm {
  return use(ConfirmContext).confirm;
}
