import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ActionButton } from '@/components/design/ActionButton';
import { RoundButton } from '@/components/design/RoundButton';
import { Notice } from '@/components/ui/common/Notice';
import { Page } from '@/components/ui/common/Page';
import { Form } from '@/components/ui/forms/Form';
import { useActions, useServices } from '@/hooks/use-app-state';
import { useConfirm } from '@/hooks/use-confirm';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFeedback } from '@/hooks/use-feedback';
import { useRateTableForm } from '@/hooks/use-rate-table-form';
import { useWords } from '@/hooks/use-words';
import type { IsoDate } from '@/lib/allowance/wall-time';
import { formatDate } from '@/lib/i18n/format';
import { readDate } from '@/lib/input/typed-moment';
import type { CompanyTable, RateBook } from '@/lib/rates/rate-book';
import { RateFields } from './RateFields';

interface Props {
  book: RateBook;
  /** The table as it was when opened. Without one, a new table is made. */
  table: CompanyTable | undefined;
  /** The start date that the form begins with. */
  opensOn: IsoDate;
}

export function RateTableEditor({ book, table, opensOn }: Props): ReactNode {
  const form = useRateTableForm(book, opensOn, table);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const startDate = readDate(useWatch({ control: form.control, name: 'startDate' })).value;
  const isMoved = table && startDate && startDate !== table.effectiveDate;
  const leave = useDiscardGuard(isDirty);
  const { saveCompanyTable, deleteCompanyTable } = useActions();
  const { tell, fail, attempt } = useFeedback();
  const { feel } = useServices();
  const confirm = useConfirm();
  const { t } = useWords();

  async function save(entered: CompanyTable, opened?: CompanyTable): Promise<void> {
    if (!(await attempt('table', () => saveCompanyTable(entered, opened)))) return;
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
  const submitOver = (opened?: CompanyTable): Promise<void> =>
    form.handleSubmit(
      (entered) => save(entered, opened),
      () => fail('fields'),
    )();
  const submit = (): Promise<void> => submitOver(table);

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
        <RateFields
          underDate={
            isMoved && (
              <Notice
                tone="warning"
                text={t('rateTable.moved', { date: formatDate(table.effectiveDate) })}
                actions={[{ label: t('rateTable.saveAsNew'), onPress: () => submitOver() }]}
              />
            )
          }
        />
      </Page>
    </Form>
  );
}
