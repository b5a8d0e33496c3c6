import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskButton } from '../../components/TaskButton';
import { useTask } from '../../hooks/useTask';
import { useRelaunch } from '../../providers/RelaunchProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { wipeLocalData } from '../../store/lock/wipeLocalData';
import { Notice, Screen, TextField } from '../../ui';

export function ErasePage({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const services = useServices();
  const relaunch = useRelaunch();
  const task = useTask();
  const [typed, setTyped] = useState('');
  const word = t('lock.forgot.word');

  async function erase() {
    await wipeLocalData(store, services);
    relaunch();
  }

  return (
    <Screen
      title={t('lock.forgot.title')}
      onBack={onBack}
      footer={
        <TaskButton
          task={task}
          look="danger"
          label={t('lock.forgot.erase')}
          disabled={typed.trim().toUpperCase() !== word}

          onPress={() => task.run(erase)}
        />
      }
    >
      <Notice
        tone="danger"
        title={t('lock.forgot.heading')}
        message={t('lock.forgot.message')}
      />
      <TextField
        label={t('lock.forgot.confirm', { word })}
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
