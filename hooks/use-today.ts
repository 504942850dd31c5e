import { dateOf, inArgentina, type IsoDate } from '@/lib/allowance/wall-time';
import { useServices } from './use-app-state';

/** In Argentina, whatever the device's zone. */
export function useToday(): IsoDate {
  'use no memo'; // The clock moves without any input changing.
  return dateOf(inArgentina(useServices().now()));
}
