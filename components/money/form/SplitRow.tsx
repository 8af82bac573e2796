import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsRowStacked } from '@/components/list/useIsRowStacked';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Project } from '@/domain/project';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsLargeText } from '@/hooks/useLayout';
import { getProjectColors } from '@/utils/projectColors';

import { PercentInput } from './PercentInput';

const CHECK_SIZE = 24;
/** With less width than this for the name, the amount moves to its own line. */
const MIN_NAME_WIDTH = 120;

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
  const isStacked = useIsRowStacked();
  const isLargeText = useIsLargeText();
  const isSelected = amountMinor !== undefined;
  const amountText = isSelected ? formatMoney(amountMinor) : undefined;

  return (
    <View style={!isLargeText && styles.inlineRow}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={project.name}
        accessibilityHint={amountText}
        onPress={onToggle}
        style={[styles.toggle, !isLargeText && styles.fill]}
      >
        <View style={[styles.check, isSelected && { backgroundColor: solid, borderColor: solid }]}>
          {isSelected && <Icon name="checkmark" size={16} color="textOnAccent" />}
        </View>
        <View style={[styles.fill, !isStacked && styles.inlineTexts]}>
          <View style={!isStacked && styles.inlineNames}>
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
        <PercentInput
          label={`${project.name} share in percent`}
          value={percentText}
          onChangeText={onChangePercent}
          style={isLargeText && styles.stackedInput}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  toggle: {
    minHeight: 56,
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
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  inlineNames: { flexGrow: 1, width: MIN_NAME_WIDTH },
  stackedInput: {
    alignSelf: 'flex-start',
    marginLeft: CHECK_SIZE + SPACING.md,
    marginBottom: SPACING.md,
  },
}));
