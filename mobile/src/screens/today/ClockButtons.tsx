import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { openBreakOf, type Shift } from '@shiftworth/records';
import { Button, Column, SideBySide } from '../../ui';
import type { Punch } from './useTimeClock';

const DOUBLE_TAP_MS = 500;

interface Props {
  openShift: Shift | null;
  onPunch(punch: Punch): void;
  onCalledIn(calledIn: boolean): void;
}

export function ClockButtons({ openShift, onPunch, onCalledIn }: Props) {
  const { t } = useTranslation();
  // The buttons swap under the thumb, so a double tap would hit the next action.
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) {
      return undefined;
    }
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  const once = (action: () => void) => () => {
    setResting(true);
    action();
  };
  const press = (punch: Punch) => once(() => onPunch(punch));
  const isOnCall = openShift?.type === 'oncall';

  return (
    <Column gap="sm" collapsable={false} style={resting && styles.resting}>
      {(isOnCall || openShift?.calledIn) && (
        <Button
          look="soft"
          glyph={PhoneCall}
          label={t(isOnCall ? 'today.calledIn' : 'today.backOnCall')}
          onPress={once(() => onCalledIn(isOnCall))}
        />
      )}
      {openShift ? (
        <SideBySide>
          {openBreakOf(openShift) ? (
            <Button
              hero
              label={t('today.endBreak')}
              onPress={press('breakEnd')}
            />
          ) : (
            <Button
              hero
              look="pause"
              label={t('today.startBreak')}
              onPress={press('breakStart')}
            />
          )}
          <Button
            hero
            look="danger"
            label={t('today.clockOut')}
            onPress={press('end')}
          />
        </SideBySide>
      ) : (
        <Button
          hero
          glyph={Play}
          label={t('today.clockIn')}
          onPress={press('start')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ resting: { pointerEvents: 'none' } });
