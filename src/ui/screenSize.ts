import { useWindowDimensions } from 'react-native';

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** True if decoration would push the content below the visible area. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 640;
}
