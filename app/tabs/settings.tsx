import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/design/icons';
import { Stack } from '@/components/design/Stack';
import { Columns } from '@/components/ui/common/Columns';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { Page } from '@/components/ui/common/Page';
import { Section } from '@/components/ui/common/Section';
import { StorageNotices } from '@/components/ui/common/StorageNotices';
import { BackupRows, DeleteAllRow, RecoveryRows } from '@/components/ui/settings/DataRows';
import { useAppState, useServices } from '@/hooks/use-app-state';
import { useWords } from '@/hooks/use-words';
import type { PageRoutes } from '../routes';

interface Link {
  page: keyof PageRoutes;
  icon: IconName;
  title: string;
  text: string;
}

export function SettingsScreen(): ReactNode {
  const { theme, language, partialRule, companyRates } = useAppState((state) => state.settings);
  const { appVersion: version } = useServices();
  const navigation = useNavigation();
  const { t } = useWords();
  const tables = companyRates.length
    ? t('counts.tables', { count: companyRates.length })
    : t('rates.none');

  const calculation: Link[] = [
    { page: 'CompanyRates', icon: 'company', title: t('rates.title'), text: tables },
    {
      page: 'DayRule',
      icon: 'clock',
      title: t('estimate.rule'),
      text: t(`rules.${partialRule}.name`),
    },
  ];
  const app: Link[] = [
    { page: 'Theme', icon: 'system', title: t('settings.theme'), text: t(`themes.${theme}`) },
    {
      page: 'Language',
      icon: 'language',
      title: t('settings.language'),
      text: t(`languages.${language}`),
    },
    { page: 'About', icon: 'info', title: t('about.title'), text: t('about.version', { version }) },
  ];

  const row = ({ page, ...look }: Link): ReactNode => (
    <MenuRow
      key={page}
      {...look}
      onPress={() => navigation.navigate(page)}
      testID={`settings-${page}`}
    />
  );

  return (
    <Page isTab isWide title={t('tabs.Settings')}>
      <StorageNotices />
      <Columns>
        <Stack gap="xl">
          <Section title={t('settings.calculation')}>{calculation.map(row)}</Section>
          <Section title={t('settings.app')}>{app.map(row)}</Section>
        </Stack>
        <Section title={t('settings.data')}>
          <BackupRows />
          <RecoveryRows />
          <DeleteAllRow />
        </Section>
      </Columns>
    </Page>
  );
}
