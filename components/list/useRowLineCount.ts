import { useWindowDimensions } from 'react-native';

/** Compared with the window width divided by the font scale. */
const MIN_SINGLE_LINE_WIDTH = 340;

/** Returns the `numberOfLines` of a row's texts, which wrap in a narrow window or at a large size. */
export function useRowLineCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_LINE_WIDTH ? 2 : 1;
}
