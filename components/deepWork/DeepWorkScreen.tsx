import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogProvider } from '@/components/common/overlay/DialogProvider';
import { LoadError } from '@/components/common/QueryView';
import { navigateBack } from '@/components/navigation/navigateBack';
import { DARK_THEME } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';
import { findSessionDetail } from '@/database/sessionDetail';
import { useQuery } from '@/hooks/useQuery';

import { DeepWorkLayout } from './DeepWorkLayout';
import { LiveSessionView } from './LiveSessionView';
import { RingSkeleton } from './RingSkeleton';
import { SessionSummary } from './SessionSummary';

function SessionContent({ sessionId }: { sessionId: string }): ReactNode {
  const { data: detail, hasError, retry } = useQuery(findSessionDetail, sessionId);
  const isFocused = useIsFocused();
  const [isClosing, setIsClosing] = useState(false);
  const closeScreen = (): void => setIsClosing(true);
  const isDeleted = detail === null;
  const shouldClose = isFocused && (isClosing || isDeleted);

  // Navigating from an effect runs once for repeated calls.
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  if (!detail) {
    return (
      <DeepWorkLayout closeLabel="Minimise" onClose={closeScreen}>
        {hasError && <LoadError onRetry={retry} />}
        {!hasError && !isDeleted && <RingSkeleton />}
      </DeepWorkLayout>
    );
  }
  const { entry, ...sessionProps } = detail;
  if (entry) return <SessionSummary {...sessionProps} entry={entry} onDismissed={closeScreen} />;
  return <LiveSessionView {...sessionProps} onMinimize={closeScreen} />;
}

/** Always dark. It has its own `DialogProvider`, so that its dialogs are dark too. */
export function DeepWorkScreen({ sessionId }: { sessionId: string }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View collapsable={false} aria-hidden={!isFocused} style={styles.screen}>
        <DialogProvider>
          <SessionContent key={sessionId} sessionId={sessionId} />
        </DialogProvider>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.screenBackground },
});
