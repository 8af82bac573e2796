import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const DELETE_ACTION_WIDTH = 96;

interface SwipeableRowProps {
  /** The record's id. The list recycles rows, and a row closes when its record changes. */
  recordId: string;
  accessibilityLabel: string;
  /** Highlights the row whose record is open in the editor pane. */
  isSelected?: boolean;
  /** A separate control at the right, outside the row's own button. */
  accessory?: ReactNode;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A pressable list row with swipe to delete, which is also an accessibility action. */
export function SwipeableRow({
  recordId,
  accessibilityLabel,
  isSelected = false,
  accessory,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const isSwiped = swipedRecordId === recordId;

  useEffect(() => {
    if (swipedRecordId !== null && !isSwiped) swipeableRef.current?.close();
  }, [swipedRecordId, isSwiped]);

  function handlePress(): void {
    if (!isSwiped) onPress();
  }

  const renderDeleteAction = (): ReactNode => (
    <View style={styles.actionFrame}>
      {isSwiped && (
        <Touchable aria-label="Delete" onPress={onDelete} style={styles.deleteAction}>
          <Icon name="trash-outline" color="textOnAccent" />
          <AppText variant="caption" weight="semibold" color="textOnAccent">
            Delete
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setSwipedRecordId(recordId)}
      onSwipeableClose={() => setSwipedRecordId(null)}
    >
      <View style={[styles.row, isSelected && styles.selected]}>
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityState={{ selected: isSelected }}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete()}
          onPress={handlePress}
          style={[styles.button, !accessory && styles.buttonWithoutAccessory]}
        >
          {children}
        </Touchable>
        {accessory}
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.accentTint },
  button: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 11,
  },
  buttonWithoutAccessory: { paddingRight: SPACING.md },
  actionFrame: { width: DELETE_ACTION_WIDTH },
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.negative,
  },
}));
