import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';

export interface FormButtonsProps {
  primaryButton: ButtonProps;
  secondaryButton?: ButtonProps;
}

/** The buttons of a form's footer. One row leaves more fields visible above the keyboard than two. */
export function FormButtons({ primaryButton, secondaryButton }: FormButtonsProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (!secondaryButton) return <Button {...primaryButton} />;
  if (isLargeText) {
    return (
      <View style={styles.column}>
        <Button {...secondaryButton} variant="secondary" />
        <Button {...primaryButton} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button {...secondaryButton} variant="secondary" style={styles.secondary} />
      <Button {...primaryButton} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  primary: { flexGrow: 2, maxWidth: '55%' },
});
