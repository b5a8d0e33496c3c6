import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { TimesheetError, type Answers } from '@shiftworth/import';
import { useActiveJob } from '../../hooks/useActiveJob';
import { useSettings } from '../../hooks/useSettings';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../../i18n/Failure';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import {
  readImport,
  usualJobs,
  type ImportRequest,
  type Reading,
} from '../../store/import/readImport';

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The steps from choosing a file to its preview. Each answer reads the file again. */
export function useImportFlow() {
  const navigation = useNavigation();
  const store = useRecordStore();
  const { filePicker } = useServices();
  const { weekStartsOn } = useSettings();
  const activeJob = useActiveJob();
  const task = useTask();
  const [steps, setSteps] = useState<Reading[]>([]);
  const [progress, setProgress] = useState<number | null>(null);
  const reading = steps[steps.length - 1];

  // Android leaves the app for the picker, and the lock would then close this screen.
  useUnsavedInput(task.busy || steps.length > 0);
  usePreventRemove(steps.length > 0, () =>
    task.run(async () => setSteps(steps.slice(0, -1))),
  );

  async function read(request: ImportRequest, earlier: Reading[]) {
    setProgress(0);
    try {
      const next = await readImport(store, request, weekStartsOn, setProgress);
      const answered = earlier.filter(
        step => askOf(step) && askOf(step) !== askOf(next),
      );
      setSteps([...answered, next]);
    } catch (error) {
      throw refusalOf(error) ?? error;
    } finally {
      setProgress(null);
    }
  }

  async function chooseFile() {
    const file = await filePicker.pickCsv().catch(error => {
      throw (
        refusalOf(error) ?? new Failure('importing.refused.unopened', error)
      );
    });
    if (file) {
      const jobs = await usualJobs(store, file, activeJob?.id);
      await read({ file, answers: { jobs } }, []);
    }
  }

  async function answer(change: Answers) {
    if (reading) {
      const answers = { ...reading.answers, ...change };
      await read({ file: reading.file, answers }, steps);
    }
  }

  return {
    reading,
    /** Null unless the file is being read. */
    progress,
    task,
    chooseFile: () => task.run(chooseFile),
    answer: (change: Answers) => task.run(() => answer(change)),
    goBack: () => navigation.goBack(),
    finish: () => setSteps([]),
  };
}

function askOf({ outcome }: Reading) {
  return 'ask' in outcome ? outcome.ask : null;
}

function refusalOf(error: unknown): Failure | null {
  return error instanceof TimesheetError
    ? new Failure(`importing.refused.${error.code}`, error)
    : null;
}
