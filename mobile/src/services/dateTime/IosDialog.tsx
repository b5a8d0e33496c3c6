import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, radius, space } from '@shiftworth/theme';
import { Button } from '../../ui/Button';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/useColors';
import type { DateTimeDialogProps } from '../DateTimeDialog';
import { PICKER_ZONE, toPickerDate, toWallValue } from './wallValue';

export function IosDialog({
  mode,
  title,
  value,
  onPick,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const [draft, setDraft] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom },
          ]}
        >
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          {/* Given no locale, the wheels follow the phone's own 24-hour switch. */}
          <DateTimePicker
            mode={mode}
            display="spinner"
            timeZoneName={PICKER_ZONE}
            value={toPickerDate(mode, draft)}
            onValueChange={(_event, date) => setDraft(toWallValue(mode, date))}
            style={styles.wheels}
          />
          <SideBySide>
            <Button look="soft" label={t('device.cancel')} onPress={onCancel} />
            <Button label={t('device.done')} onPress={() => onPick(draft)} />
          </SideBySide>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: space.sm,
    padding: gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  wheels: { alignSelf: 'center' },
});
