import { type ReactNode, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster, type ToasterProps } from 'sonner-native';

import { HEADER_HEIGHT, MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';
import { ERROR_TOASTER_ID, errorToastCount } from '@/utils/feedback/toasts';

import { Icon } from '../Icon';
import { openSheetIds } from './openSheetIds';
import { MIN_SHEET_HEADER_HEIGHT } from './SheetHeader';
import { toastClearances } from './useToastClearance';
import { WindowOverlay } from './WindowOverlay';

/** Fits between the header buttons of a form on a tablet. */
const MAX_TOAST_WIDTH = 400;

function ToastOverlay({ children }: { children: ReactNode }): ReactNode {
  return <WindowOverlay isModal={false}>{children}</WindowOverlay>;
}

/** Remounts for each error, so that it is above a sheet that opened since the previous one. */
function ErrorToastOverlay({ children }: { children: ReactNode }): ReactNode {
  const errorCount = useSyncExternalStore(errorToastCount.subscribe, errorToastCount.getValue);
  return <ToastOverlay key={errorCount}>{children}</ToastOverlay>;
}

export function AppToaster(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const clearances = useSyncExternalStore(toastClearances.subscribe, toastClearances.getValue);
  const marginHorizontal = Math.max(SPACING.lg, (width - MAX_TOAST_WIDTH) / 2);
  const sheetIds = useSyncExternalStore(openSheetIds.subscribe, openSheetIds.getValue);
  const headerHeight = sheetIds.length > 0 ? SPACING.md + MIN_SHEET_HEADER_HEIGHT : HEADER_HEIGHT;
  const errorOffset = insets.top + (useLayoutSize() === 'compact' ? headerHeight : SPACING.lg);
  const toastOptions: ToasterProps['toastOptions'] = {
    style: { ...styles.toast, marginHorizontal },
    toastContentStyle: styles.content,
    titleStyle: styles.title,
    descriptionStyle: styles.description,
    buttonsStyle: styles.buttons,
  };
  const sharedProps: ToasterProps = {
    ToasterOverlayWrapper: ToastOverlay,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    gap: SPACING.sm,
    icons: {
      success: <Icon name="checkmark-circle" size={22} color="positive" />,
      error: <Icon name="alert-circle" size={22} color="negative" />,
    },
  };

  return (
    <>
      <Toaster
        {...sharedProps}
        position="bottom-center"
        offset={Math.max(insets.bottom, SPACING.sm, ...clearances) + SPACING.sm}
        toastOptions={{ ...toastOptions, textContainerStyle: styles.singleLine }}
      />
      <Toaster
        {...sharedProps}
        id={ERROR_TOASTER_ID}
        ToasterOverlayWrapper={ErrorToastOverlay}
        position="top-center"
        offset={errorOffset}
        visibleToasts={1}
        toastOptions={{ ...toastOptions, style: { ...toastOptions.style, ...styles.error } }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    padding: 14,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.navigationBackground,
    boxShadow: shadows.floating,
  },
  error: { borderColor: colors.negative, backgroundColor: colors.negativeTint },
  content: { alignItems: 'center', gap: SPACING.md },
  singleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { ...TEXT_STYLES.label, flexShrink: 1, fontWeight: 'normal', color: colors.text },
  description: { ...TEXT_STYLES.caption, color: colors.textMuted },
  buttons: { marginTop: 0, marginLeft: SPACING.md },
}));
