import { type TapGesture, useTapGesture } from 'react-native-gesture-handler';

/** The distance in points after which a touch is a drag. */
export const TOUCH_SLOP = 8;

/** `disableReanimated` runs `onTap` on the JavaScript thread, so it may set React state. */
export function useChartTap(onTap: (position: { x: number; y: number }) => void): TapGesture {
  return useTapGesture({ disableReanimated: true, maxDistance: TOUCH_SLOP, onActivate: onTap });
}
