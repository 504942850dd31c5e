/** Every screen but the Calculator. In a browser they are a script of their own: see `later.tsx`. */
export { AboutScreen as About } from './settings/about';
export { CompanyRatesScreen as CompanyRates } from './settings/company-rates';
export { DayRuleScreen as DayRule } from './settings/day-rule';
export { LanguageScreen as Language } from './settings/language';
export { RateTableScreen as RateTable } from './settings/rate-table';
export { ThemeScreen as Theme } from './settings/theme';
export { SettingsScreen as Settings } from './tabs/settings';
export { TripsScreen as Trips } from './tabs/trips';
export { CompareScreen as Compare } from './trip/compare';
export { TripDetailScreen as TripDetail } from './trip/detail';
export { ReportScreen as Report } from './trip/report';
export { ResultScreen as Result } from './trip/result';
