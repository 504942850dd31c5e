import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/design/ActionButton';
import { AppText } from '@/components/design/AppText';
import { ListPanel } from '@/components/design/Panel';
import { Sheet } from '@/components/design/Sheet';
import { Split } from '@/components/design/Split';
import { ConfirmContext, type Dialogs, type Question } from '@/contexts/ConfirmContext';
import { useWords } from '@/hooks/use-words';
import { EntryRow } from './EntryRow';

interface Asked extends Question {
  /** Gone once answered. The question stays, since iOS shows it while it fades. */
  resolve?(agreed: boolean): void;
}

/** Legua's own confirmation dialog: `Alert.alert` does nothing in a browser. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Asked>();

  const answer = useCallback((agreed: boolean) => {
    setAsked((current) => {
      current?.resolve?.(agreed);
      return current?.resolve ? { ...current, resolve: undefined } : current;
    });
  }, []);

  const dialogs = useMemo<Dialogs>(
    () => ({
      confirm: (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
      withdraw: () => answer(false),
    }),
    [answer],
  );

  return (
    <ConfirmContext value={dialogs}>
      {children}
      {asked && <Dialog asked={asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function Dialog({ asked, onAnswer }: { asked: Asked; onAnswer(agreed: boolean): void }): ReactNode {
  const { t } = useWords();
  const decline = (): void => onAnswer(false);

  return (
    <Sheet title={asked.title} control={{ isOpen: Boolean(asked.resolve), close: decline }}>
      {asked.paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="supporting">
          {paragraph}
        </AppText>
      ))}
      {asked.entries && (
        <ListPanel fill="inset">
          {asked.entries.map((entry) => (
            <EntryRow key={entry.title} {...entry} />
          ))}
        </ListPanel>
      )}
      <Split>
        <ActionButton
          look="neutral"
          label={t('common.cancel')}
          onPress={decline}
          testID="dialog-cancel"
        />
        <ActionButton
          look={asked.isDestructive ? 'danger' : 'primary'}
          label={asked.confirmLabel}
          onPress={() => onAnswer(true)}
          testID="dialog-confirm"
        />
      </Split>
    </Sheet>
  );
}
