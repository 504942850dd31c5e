import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/spacing';
import { AppText } from './AppText';
import { FieldBox } from './FieldBox';
import type { IconName } from './icons';
import { LineIcon } from './LineIcon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress(): void;
  testID?: string;
}

/** A field that opens a picker. */
export function PickerBox({
  label,
  value,
  placeholder,
  icon,
  isInvalid,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value ?? placeholder}`} style={styles.target} {...rest}>
      <FieldBox isInvalid={isInvalid}>
        <LineIcon name={icon} tone="secondary" size={20} />
        <AppText tone={value ? 'text' : 'secondary'} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        <LineIcon name="expand" tone="secondary" size={20} />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.control },
  value: { flex: 1, paddingVertical: SPACE.sm },
});
