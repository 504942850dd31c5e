import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { Stack } from '@/components/design/Stack';
import { useAnnouncement } from '@/hooks/use-announcement';

/** What every field that is tied to a form takes. */
export interface BoundFieldProps {
  /** The field's dotted name in the form. */
  name: string;
  label: string;
  testID: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label over a control, and its error under it. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <AppText variant="label">{label}</AppText>
        {hint && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )}
      </Stack>
      {children}
      {error && (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
