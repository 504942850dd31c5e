import type { ReactNode } from 'react';
import { Image, StyleSheet, type ImageSourcePropType } from 'react-native';
import { AppText } from '@/components/design/AppText';
import { Row, Stack } from '@/components/design/Stack';
import { RADIUS, TOUCH_TARGET } from '@/constants/spacing';

const MARK: ImageSourcePropType = require('../../../assets/images/mark.png');

export function Brand({ caption }: { caption: string }): ReactNode {
  return (
    <Row>
      <Image source={MARK} aria-hidden style={styles.mark} />
      <Stack gap="none" fills>
        <AppText variant="cardTitle">Legua</AppText>
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.control },
});
