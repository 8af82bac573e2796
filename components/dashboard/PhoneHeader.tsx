import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { IconButton } from '@/components/common/IconButton';
import { HeaderRow } from '@/components/common/ScreenHeader';
import { TrackerBanner } from '@/components/tracker/TrackerBanner';
import { MAX_HEADER_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLiveTracker } from '@/contexts/TrackerContext';

import { TodayCaption } from './TodayCaption';

/** The brand row and the live tracker, which are fixed while the cards scroll. */
export function PhoneHeader(): ReactNode {
  const isTracking = useLiveTracker() !== null;
  return (
    <>
      <HeaderRow>
        <BrandMark />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            weight="bold"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            Worthwhile
          </AppText>
          <TodayCaption />
        </View>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </HeaderRow>
      <View style={[styles.banner, isTracking && styles.bannerSpacing]}>
        <TrackerBanner />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: SPACING.xs },
  banner: { paddingHorizontal: SPACING.lg },
  bannerSpacing: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
