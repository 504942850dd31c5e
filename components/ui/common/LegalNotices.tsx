import type { ReactNode } from 'react';
import { AppText } from '@/components/design/AppText';
import { LineIcon } from '@/components/design/LineIcon';
import { Panel } from '@/components/design/Panel';
import { Row, Stack } from '@/components/design/Stack';
import { useAppearance } from '@/hooks/use-appearance';
import { useWords } from '@/hooks/use-words';

const NOTICES = [
  { name: 'independent', icon: 'private' },
  { name: 'estimate', icon: 'scale' },
  { name: 'source', icon: 'source' },
] as const;

/** The full disclaimer, on first launch and in About. */
export function LegalNotices(): ReactNode {
  const { hasLargeText } = useAppearance();
  const { t } = useWords();
  return (
    <Panel>
      <Stack gap="lg">
        {NOTICES.map(({ name, icon }) => (
          <Row key={name} align="flex-start" accessible>
            {!hasLargeText && <LineIcon name={icon} tone="accent" />}
            <Stack gap="xs" fills>
              <AppText variant="strong">{t(`disclaimer.${name}.title`)}</AppText>
              <AppText variant="supporting" tone="secondary">
                {t(`disclaimer.${name}.text`)}
              </AppText>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Panel>
  );
}
