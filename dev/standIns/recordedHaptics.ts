import type { Feel, Haptics } from '../../mobile/src/services/haptics';

export function createRecordedHaptics(): Haptics & { played: Feel[] } {
  const played: Feel[] = [];
  return { played, play: feel => played.push(feel) };
}
