import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. Below it, words break beside an icon or an illustration. */
const MIN_DECORATED_WIDTH = 230;

export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_DECORATED_WIDTH;
}
