import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import type { IconName } from '@/components/design/icons';
import { RoundButton } from '@/components/design/RoundButton';
import { Sheet } from '@/components/design/Sheet';
import { useSheet } from '@/hooks/use-sheet';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface Props {
  icon: IconName;
  title: string;
  /** What the items will act on. */
  subject: string;
  items: MenuRowProps[];
  testID: string;
}

/** A round button that opens a sheet of actions. */
export function MenuButton({ icon, title, subject, items, testID }: Props): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <RoundButton icon={icon} label={title} onPress={sheet.open} testID={testID} />
      <Sheet control={sheet} title={title}>
        <AppText variant="supporting" tone="secondary">
          {subject}
        </AppText>
        {items.map((item) => (
          <MenuRow
            key={item.title}
            {...item}
            fill="inset"
            onPress={() => sheet.closeThen(item.onPress)}
          />
        ))}
      </Sheet>
    </>
  );
}
