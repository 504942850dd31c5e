import type { ReactNode } from 'react';
import { Stack } from '@/components/design/Stack';
import { useServices } from '@/hooks/use-app-state';
import { MenuRow, type MenuRowProps } from './MenuRow';

export type Choice<Value> = Pick<MenuRowProps, 'title' | 'text' | 'icon' | 'testID'> & {
  value: Value;
};

export interface ChoiceProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

type Props<Value> = ChoiceProps<Value> & Pick<MenuRowProps, 'fill'>;

export function TickList<Value>({
  label,
  choices,
  value,
  onChange,
  fill,
}: Props<Value>): ReactNode {
  const { feel } = useServices();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {choices.map(({ value: choice, ...row }) => (
        <MenuRow
          key={row.title}
          {...row}
          fill={fill}
          isChecked={choice === value}
          onPress={() => {
            feel('choice');
            onChange(choice);
          }}
        />
      ))}
    </Stack>
  );
}
