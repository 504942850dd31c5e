import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/design/ActionButton';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';
import { BlankSlate } from '@/components/ui/common/BlankSlate';
import { MenuRow } from '@/components/ui/common/MenuRow';
import { useBackup } from '@/hooks/use-backup';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { dotted, formatDate, formatSpread } from '@/lib/i18n/format';
import { PROVINCE_CODES } from '@/lib/rates/provinces';
import { companyTableOn, type CompanyTable } from '@/lib/rates/rate-book';

interface Props {
  tables: readonly CompanyTable[];
  /** A date that a new table should already apply on. */
  covering: IsoDate | undefined;
}

export function CompanyTables({ tables, covering }: Props): ReactNode {
  const navigation = useNavigation();
  const inForce = companyTableOn(tables, useToday());
  const { sendRates } = useBackup();
  const { t } = useWords();
  const add = {
    label: t('rates.add'),
    onPress: () => navigation.navigate('RateTable', { covering }),
    testID: 'table-add',
  };

  function describe(table: CompanyTable): string {
    const amounts = PROVINCE_CODES.map((code) => table.rates[code]).filter(Boolean);
    const isPartial = amounts.length < PROVINCE_CODES.length;
    return dotted(
      formatSpread(amounts),
      isPartial && t('counts.provinces', { count: amounts.length }),
      table === inForce && t('rates.inForce'),
    );
  }

  if (tables.length === 0) {
    return (
      <BlankSlate
        icon="company"
        title={t('rates.emptyTitle')}
        text={t('rates.emptyText')}
        action={add}
      />
    );
  }
  return (
    <Stack>
      <AppText variant="supporting" tone="secondary">
        {t('rates.lead')}
      </AppText>
      {tables.map((table) => (
        <MenuRow
          key={table.effectiveDate}
          icon="company"
          title={t('rates.from', { date: formatDate(table.effectiveDate) })}
          text={describe(table)}
          onPress={() => navigation.navigate('RateTable', { from: table.effectiveDate })}
          testID="table-row"
        />
      ))}
      <ActionButton look="tinted" icon="add" {...add} />
      <MenuRow
        icon="send"
        title={t('rates.send')}
        text={t('rates.sendHint')}
        onPress={sendRates}
        testID="rates-send"
      />
    </Stack>
  );
}
