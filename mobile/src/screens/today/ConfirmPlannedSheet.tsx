import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Shift } from '@shiftworth/records';
import { TaskButton } from '../../components/TaskButton';
import { useShiftTitle } from '../../hooks/useShiftTitle';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { confirmPlanned } from '../../store/planned/plannedActions';
import { Column, IconButton, ListRow, Row, Sheet, Text } from '../../ui';

/** A rota left alone for months would make a slow sheet. The rest move up as these are confirmed. */
const MOST_ROWS = 31;

export function ConfirmPlannedSheet({
  shifts,
  onClose,
}: {
  shifts: Shift[];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const store = useRecordStore();
  const titleOf = useShiftTitle();
  const task = useTask();

  function confirm(worked: Shift[]) {
    return task.run(async () => {
      await confirmPlanned(store, worked);
      if (worked.length === shifts.length) {
        onClose();
      }
    });
  }

  function edit(shift: Shift) {
    onClose();
    navigation.navigate('ShiftEditor', { shift, planned: true });
  }

  return (
    <Sheet title={t('planned.confirm.title')} onClose={onClose}>
      <Text color="muted">{t('planned.confirm.hint')}</Text>
      <TaskButton
        task={task}
        label={t('planned.confirm.all', { count: shifts.length })}
        onPress={() => confirm(shifts)}
      />
      <Column gap="xxs">
        {shifts.slice(0, MOST_ROWS).map(shift => (
          <Row key={shift.id}>
            <Column grow>
              <ListRow
                title={format.dayAndTimes(shift)}
                detail={titleOf(shift)}
                onPress={() => edit(shift)}
              />
            </Column>
            <IconButton
              glyph={Check}
              color="accent"
              label={t('planned.confirm.one', {
                when: format.dayAndTimes(shift),
              })}
              onPress={() => confirm([shift])}
            />
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
