import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RowGroup } from '@/components/common/RowGroup';
import { Touchable } from '@/components/common/Touchable';
import { PROJECT_COLORS } from '@/constants/projectColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { splitIntoBatches } from '@/utils/collections';
import { getProjectColors } from '@/utils/projectColors';

/** The palette wraps in halves, so that a narrow window shows two even rows. */
const PALETTE_HALVES = splitIntoBatches([...PROJECT_COLORS], PROJECT_COLORS.length / 2);

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const theme = useTheme();
  return (
    <RowGroup>
      <View style={styles.picker}>
        <AppText variant="caption" color="textMuted" style={styles.label}>
          Colour
        </AppText>
        <View role="radiogroup" aria-label="Colour" style={styles.palette}>
          {PALETTE_HALVES.map((colors, halfIndex) => (
            <View key={halfIndex} style={styles.half}>
              {colors.map(({ name, hex }) => (
                <Touchable
                  key={hex}
                  role="radio"
                  aria-label={name}
                  aria-checked={hex === value}
                  onPress={() => onChange(hex)}
                  style={styles.option}
                >
                  <View
                    style={[styles.swatch, { backgroundColor: getProjectColors(hex, theme).solid }]}
                  >
                    {hex === value && <Icon name="checkmark" color="textOnAccent" />}
                  </View>
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picker: { paddingTop: 10, paddingBottom: SPACING.sm },
  label: { paddingHorizontal: SPACING.lg },
  palette: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  half: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  option: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 7 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
