import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Project } from '@/domain/project';
import { getMonogram } from '@/utils/monogram';
import { getProjectColors } from '@/utils/projectColors';

import { AppText } from './AppText';

interface ProjectMonogramProps {
  project: Pick<Project, 'name' | 'color'>;
  size?: number;
}

export function ProjectMonogram({ project, size = 38 }: ProjectMonogramProps): ReactNode {
  const { tint, text } = getProjectColors(project.color, useTheme());
  const shape = { width: size, height: size, borderRadius: size * 0.31 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tint }]}>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.38, lineHeight: size * 0.55 }}
      >
        {getMonogram(project.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
