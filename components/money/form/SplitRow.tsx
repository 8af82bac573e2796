import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Project } from '@/domain/project';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { getProjectColors } from '@/utils/projectColors';

const CHECK_SIZE = 24;
const MAX_PERCENT_LENGTH = 7;
/** The input has a fixed width, which fits "33.33" up to this scale. */
const MAX_PERCENT_FONT_SCALE = 1.25;

interface SplitRowProps {
  project: Project;
  /** The project's part of the expense, or undefined when the project is not selected. */
  amountMinor: number | undefined;
  /** Undefined hides the percentage input. */
  percentText: string | undefined;
  onToggle: () => void;
  onChangePercent: (percentText: string) => void;
}

export function SplitRow({
  project,
  amountMinor,
  percentText,
  onToggle,
  onChangePercent,
}: SplitRowProps): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const { solid } = getProjectColors(project.color, useTheme());
  const [isFocused, setIsFocused] = useState(false);
  const isSelected = amountMinor !== undefined;
  const amountText = isSelected ? formatMoney(amountMinor) : undefined;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={project.name}
        accessibilityHint={amountText}
        onPress={onToggle}
        style={styles.toggle}
      >
        <View style={[styles.check, isSelected && { backgroundColor: solid, borderColor: solid }]}>
          {isSelected && <Icon name="checkmark" size={16} color="textOnAccent" />}
        </View>
        <View style={styles.texts}>
          <View style={styles.names}>
            <AppText weight="medium" numberOfLines={2}>
              {project.name}
            </AppText>
            {project.status === 'archived' && (
              <AppText variant="caption" color="textMuted">
                Archived
              </AppText>
            )}
          </View>
          {isSelected && (
            <AppText variant="caption" color="textMuted" isTabular>
              {amountText}
            </AppText>
          )}
        </View>
      </Touchable>
      {percentText !== undefined && (
        <View style={[styles.percentFrame, isFocused && styles.focused]}>
          <AppTextInput
            aria-label={`${project.name} share in percent`}
            value={percentText}
            onChangeText={onChangePercent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            placeholder="0"
            inputMode="decimal"
            maxLength={MAX_PERCENT_LENGTH}
            maxFontSizeMultiplier={MAX_PERCENT_FONT_SCALE}
            selectTextOnFocus
            style={styles.percentInput}
          />
          <AppText weight="semibold" maxFontSizeMultiplier={MAX_PERCENT_FONT_SCALE} aria-hidden>
            %
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toggle: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  // The amount moves below the name when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  names: { maxWidth: '100%' },
  percentFrame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  focused: { borderColor: colors.accent },
  percentInput: {
    width: 58,
    minHeight: MIN_TOUCH_SIZE,
    textAlign: 'right',
    fontFamily: FONT_FAMILIES.semibold,
  },
}));
