import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { Button } from '@/components/common/Button';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SidebarTrackerBanner } from '@/components/tracker/TrackerBanner';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { listProjects } from '@/database/projects';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useQuery } from '@/hooks/useQuery';

import { SidePanel } from './SidePanel';
import { useSideNavigation } from './useSideNavigation';

const SIDEBAR_WIDTH = 248;

const LABEL_STYLES = {
  destination: { color: 'textMuted', weight: 'semibold' },
  project: { color: 'text', weight: 'medium' },
} as const;

interface SidebarItemProps {
  kind: keyof typeof LABEL_STYLES;
  label: string;
  leading: ReactNode;
  isActive: boolean;
  onPress: () => void;
}

function SidebarItem({ kind, label, leading, isActive, onPress }: SidebarItemProps): ReactNode {
  const styles = useStyles();
  const { color, weight } = LABEL_STYLES[kind];
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={label}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <View style={styles.leading}>{leading}</View>
      <AppText
        variant="label"
        weight={weight}
        color={isActive ? 'textOnAccent' : color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function Sidebar({ onAdd }: { onAdd: () => void }): ReactNode {
  const styles = useStyles();
  const { destinations, isActivePath, openSection } = useSideNavigation(['/archived']);
  const { data: projects = [] } = useQuery(listProjects);
  const activeProjects = projects.filter(({ status }) => status === 'active');

  return (
    <SidePanel width={SIDEBAR_WIDTH} padding={SPACING.lg} footer={<SidebarTrackerBanner />}>
      <View style={styles.brand}>
        <BrandMark />
        <AppText variant="heading" weight="bold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          Worthwhile
        </AppText>
      </View>
      <Button label="Add" icon="add" onPress={onAdd} style={styles.addButton} />
      <View role="tablist" style={styles.items}>
        {destinations.map(({ href, label, icon, activeIcon }) => (
          <SidebarItem
            key={href}
            kind="destination"
            label={label}
            leading={
              isActivePath(href) ? (
                <Icon name={activeIcon} color="textOnAccent" />
              ) : (
                <Icon name={icon} color="textMuted" />
              )
            }
            isActive={isActivePath(href)}
            onPress={() => openSection(href)}
          />
        ))}
      </View>
      {activeProjects.length > 0 && (
        <View style={styles.items}>
          <AppText variant="caption" color="textMuted" style={styles.sectionTitle}>
            Projects
          </AppText>
          <View role="tablist" aria-label="Projects">
            {activeProjects.map(({ id, name, color }) => (
              <SidebarItem
                key={id}
                kind="project"
                label={name}
                leading={<ColorDot color={color} isInverted={isActivePath(`/projects/${id}`)} />}
                isActive={isActivePath(`/projects/${id}`)}
                onPress={() => openSection(`/projects/${id}`)}
              />
            ))}
          </View>
        </View>
      )}
    </SidePanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  addButton: { minHeight: 46 },
  items: { gap: SPACING.xs },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  activeItem: { backgroundColor: colors.text },
  leading: { width: 20, alignItems: 'center' },
  label: { flex: 1 },
  sectionTitle: { paddingHorizontal: SPACING.md },
}));
