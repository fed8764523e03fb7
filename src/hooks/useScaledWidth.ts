import { useWindowDimensions } from 'react-native';

/** Returns the window's width over the font scale: enlarged text needs the layout of a narrower window. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}
