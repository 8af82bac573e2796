import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/common/BrandMark';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { RailTrackerBanner } from '@/components/tracker/TrackerBanner';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsShortWindow } from '@/hooks/useLayout';

import { SidePanel } from './SidePanel';
import { TabItem } from './TabItem';
import { useSideNavigation } from './useSideNavigation';

const RAIL_WIDTH = 88;
/** On a phone in landscape, one column would show a single tab above a live tracker. */
const TWO_COLUMN_RAIL_WIDTH = 160;

export function NavigationRail({ onAdd }: { onAdd: () => void }): ReactNode {
  const styles = useStyles();
  const { destinations, isActivePath, openSection } = useSideNavigation(['/archived', '/projects']);
  const hasTwoColumns = useIsShortWindow();
  return (
    <SidePanel
      width={hasTwoColumns ? TWO_COLUMN_RAIL_WIDTH : RAIL_WIDTH}
      padding={SPACING.sm}
      footer={<RailTrackerBanner isHorizontal={hasTwoColumns} />}
    >
      {!hasTwoColumns && (
        <View style={styles.brand}>
          <BrandMark />
        </View>
      )}
      <Touchable aria-label="Add" onPress={onAdd} style={styles.addButton}>
        <Icon name="add" size={26} color="textOnAccent" />
      </Touchable>
      <View role="tablist" style={styles.tabs}>
        {destinations.map((destination) => (
          <TabItem
            key={destination.href}
            destination={destination}
            isActive={isActivePath(destination.href)}
            onPress={() => openSection(destination.href)}
            style={{ width: hasTwoColumns ? '50%' : '100%' }}
          />
        ))}
      </View>
    </SidePanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  brand: { alignItems: 'center' },
  addButton: {
    width: 52,
    height: 52,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.group,
    backgroundColor: colors.accent,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
}));
