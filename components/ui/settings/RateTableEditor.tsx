import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { ActionButton } from '@/components/design/ActionButton';
import { RoundButton } from '@/components/design/RoundButton';
import { Page } from '@/components/ui/common/Page';
import { Form } from '@/components/ui/forms/Form';
import { useActions, useServices } from '@/hooks/use-app-state';
import { useConfirm } from '@/hooks/use-confirm';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFeedback } from '@/hooks/use-feedback';
import { useRateTableForm } from '@/hooks/use-rate-table-form';
import { useWords } from '@/hooks/use-words';
import { formatDate } from '@/lib/i18n/format';
import type { CompanyTable, RateBook } from '@/lib/rates/rate-book';
import { RateFields } from './RateFields';

interface Props {
  book: RateBook;
  /** The table as it was when opened. Without one, a new table is made. */
  table: CompanyTable | undefined;
}

export function RateTableEditor({ book, table }: Props): ReactNode {
  const form = useRateTableForm(book, table);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const leave = useDiscardGuard(isDirty);
  const { saveCompanyTable, deleteCompanyTable } = useActions();
  const { tell, fail, attempt } = useFeedback();
  const { feel } = useServices();
  const confirm = useConfirm();
  const { t } = useWords();

  async function save(entered: CompanyTable): Promise<void> {
    if (!(await attempt('table', () => saveCompanyTable(entered, table?.effectiveDate)))) return;
    feel('success');
    tell(t('rateTable.saved'));
    leave();
  }

  async function askAndDelete({ effectiveDate }: CompanyTable): Promise<void> {
    const agreed = await confirm({
      title: t('rateTable.deleteTitle', { date: formatDate(effectiveDate) }),
      paragraphs: [t('rateTable.deleteText')],
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!agreed || !(await attempt('delete', () => deleteCompanyTable(effectiveDate)))) return;
    tell(t('rateTable.deleted'));
    leave();
  }

  // With 24 fields, the one in error may be out of sight.
  const submit = (): Promise<void> => form.handleSubmit(save, () => fail('fields'))();

  return (
    <Form form={form} onSubmit={submit}>
      <Page
        isWide
        title={t(table ? 'rateTable.editTitle' : 'rateTable.newTitle')}
        actions={
          table && (
            <RoundButton
              icon="delete"
              tone="danger"
              label={t('rateTable.delete')}
              onPress={() => askAndDelete(table)}
            />
          )
        }
        footer={
          <ActionButton
            label={t('common.save')}
            disabled={isSubmitting}
            onPress={submit}
            testID="table-save"
          />
        }
      >
        <RateFields />
      </Page>
    </Form>
  );
}
