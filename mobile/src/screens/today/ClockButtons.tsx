import { StyleSheet } from 'react-native';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { openBreakOf, type Shift } from '@shiftworth/records';
import { Button, Column, SideBySide } from '../../ui';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import type { Punch } from './useTimeClock';

interface Props {
  openShift: Shift | null;
  onPunch(punch: Punch): void;
  onCalledIn(calledIn: boolean): void;
}

export function ClockButtons({ openShift, onPunch, onCalledIn }: Props) {
  const { t } = useTranslation();
  // The buttons swap under the thumb, so a double tap would hit the next action.
  const { isResting, guarded } = useDoubleTapGuard();
  const press = (punch: Punch) => guarded(() => onPunch(punch));
  const isOnCall = openShift?.type === 'oncall';

  return (
    <Column gap="sm" collapsable={false} style={isResting && styles.resting}>
      {(isOnCall || openShift?.calledIn) && (
        <Button
          look="soft"
          glyph={PhoneCall}
          label={t(isOnCall ? 'today.calledIn' : 'today.backOnCall')}
          onPress={guarded(() => onCalledIn(isOnCall))}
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
