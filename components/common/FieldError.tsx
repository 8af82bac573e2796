import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  style?: ViewProps['style'];
}

export function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" accessible style={[styles.error, style]}>
      <Icon name="alert-circle" size={16} color="negative" />
      <AppText variant="caption" color="negative" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
