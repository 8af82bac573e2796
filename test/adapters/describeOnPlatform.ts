import { Platform } from 'react-native';

/** Registers `defineTests` only under the Jest preset of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
