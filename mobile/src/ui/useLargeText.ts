import { useWindowDimensions } from 'react-native';

/** Whether the system's text is so large that things set side by side should stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
