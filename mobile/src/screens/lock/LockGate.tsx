import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsavedEditors } from '../../providers/UnsavedInputProvider';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { useLockState } from './useLockState';

/** Draws the lock over the app, which stays mounted so that editors keep their input. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered, unlock } = useLockState();
  const unsavedEditors = useUnsavedEditors();
  const [visit, setVisit] = useState(0);

  function enter() {
    if (unsavedEditors.size === 0) {
      // A new key starts the screens again: on Today, with nothing open over it.
      setVisit(count => count + 1);
    }
    unlock();
  }

  return (
    <>
      <View
        key={visit}
        aria-hidden={isLocked || isCovered}
        collapsable={false}
        style={[styles.app, isLocked && styles.unseen]}
      >
        {children}
      </View>
      {(isLocked || isCovered) && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen onUnlock={enter} /> : <PrivacyCover />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
