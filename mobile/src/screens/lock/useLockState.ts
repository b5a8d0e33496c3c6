import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@shiftworth/pay';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { lockSlot } from '../../store/lock/lockSlot';

const LOCK_AFTER_MS = MINUTE;

/** Locked at launch and after a minute away, and covered whenever the app is not in front. */
export function useLockState() {
  const { clock, uptime, appSwitcher } = useServices();
  const { enabled } = useSlot(lockSlot);
  const [isLocked, setLocked] = useState(enabled);
  const [isAway, setAway] = useState(false);

  useEffect(() => {
    appSwitcher.hideContent(enabled);
  }, [appSwitcher, enabled]);

  useEffect(() => {
    let left: { time: number; uptime: number } | undefined;
    // One listener sets both, so the cover never lifts a frame before the lock falls.
    const subscription = AppState.addEventListener('change', state => {
      setAway(state !== 'active');
      if (state === 'background') {
        left ??= { time: clock.now(), uptime: uptime() };
      } else if (state === 'active' && left) {
        const awayMs = Math.max(
          clock.now() - left.time,
          uptime() - left.uptime,
        );
        left = undefined;
        if (enabled && awayMs >= LOCK_AFTER_MS) {
          setLocked(true);
        }
      }
    });
    return () => subscription.remove();
  }, [clock, uptime, enabled]);

  return {
    isLocked,
    isCovered: enabled && isAway,
    unlock: () => setLocked(false),
  };
}
