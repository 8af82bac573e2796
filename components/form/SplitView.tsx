import { useIsFocused } from 'expo-router';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import { FormHostContext } from '@/contexts/FormHostContext';
import { TabBarHeightContext } from '@/contexts/TabBarHeightContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { EditorPane } from '@/hooks/useEditorPane';
import { useLayoutSize } from '@/hooks/useLayout';

const PANE_WIDTH = 400;

interface SplitViewProps<Target> {
  pane: EditorPane<Target>;
  renderEditor: (target: Target) => ReactNode;
  /** Fills the pane while no editor is open. With null, the list takes the pane's width. */
  placeholder: ReactNode;
  /** The list's `Screen`. */
  children: ReactNode;
}

/**
 * Shows an editor beside a list on wide windows. If the window narrows while the editor is open,
 * the editor replaces the list, so that what was typed remains.
 */
export function SplitView<Target>({
  pane: { target, formHost },
  renderEditor,
  placeholder,
  children,
}: SplitViewProps<Target>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useLayoutSize() === 'wide';
  const paddingBottom = Math.max(insets.bottom, use(TabBarHeightContext), SPACING.lg);
  const isFocused = useIsFocused();
  const isEditing = target !== null;
  useBackHandler(formHost.cancelForm, isEditing && isFocused);

  return (
    <View style={styles.row}>
      <View style={isEditing && !isWide ? styles.hidden : styles.fill}>{children}</View>
      {(isEditing || (isWide && placeholder !== null)) && (
        <View style={isWide ? styles.pane : styles.fill}>
          <Screen>
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={SPACING.md - paddingBottom}
              style={styles.fill}
            >
              <View style={[styles.editor, { paddingBottom }]}>
                <FormHostContext key={JSON.stringify(target)} value={formHost}>
                  {isEditing ? renderEditor(target) : placeholder}
                </FormHostContext>
              </View>
            </KeyboardAvoidingView>
          </Screen>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  pane: {
    width: PANE_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
  editor: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
}));
