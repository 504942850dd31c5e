import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { TabName } from '@/hooks/use-go-to-tab';
import type { IsoDate } from '@/lib/allowance/wall-time';

export type TabRoutes = Record<TabName, undefined>;

/** The pages that are pushed over the tabs, with what each is told. */
export type PageRoutes = {
  Result: undefined;
  Compare: undefined;
  TripDetail: { id: string } | undefined;
  Report: undefined;
  Theme: undefined;
  Language: undefined;
  DayRule: undefined;
  /** `covering` is a date that a new table should already apply on. */
  CompanyRates: { covering: IsoDate } | undefined;
  RateTable: { from?: IsoDate; covering?: IsoDate } | undefined;
  About: undefined;
};

export type RootRoutes = PageRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

export interface PageProps<Name extends keyof PageRoutes> {
  route: RouteProp<RootRoutes, Name>;
}

/** Parameters go in the query, so the web build can put a file at every path for any static host. */
export const TAB_PATHS: Record<TabName, string> = {
  Calculator: '',
  Trips: 'trips',
  Settings: 'settings',
};

export const PAGE_PATHS: Record<keyof PageRoutes, string> = {
  Result: 'result',
  Compare: 'result/compare',
  TripDetail: 'trips/detail',
  Report: 'trips/report',
  Theme: 'settings/theme',
  Language: 'settings/language',
  DayRule: 'settings/day-rule',
  CompanyRates: 'settings/rates',
  RateTable: 'settings/rates/table',
  About: 'settings/about',
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` everywhere.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
