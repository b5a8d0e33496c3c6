import { useEffect } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAppState } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import type { EntryEditor } from '../../store/diary/entryEditor';
import type { Recorder } from './clips/useRecorder';

const SAVE_EVERY_MS = 500;

/**
 * Saves during typing, on leaving and when the app goes out of view. After a
 * failed save, leaving asks. Returns a function that leaves without asking.
 */
export function useAutosave(
  editor: EntryEditor,
  recorder: Recorder,
): () => void {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isInView = useAppState() === 'active';
  const { entry, saved, error } = useStore(editor.state);
  const hasFailed = entry !== saved && error !== undefined;
  const isPending = entry !== saved && !hasFailed;

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setInterval(editor.save, SAVE_EVERY_MS);
    return () => clearInterval(timer);
  }, [editor, isPending]);

  // Coming back into view retries too, as the user may have gone to free some space.
  useEffect(() => {
    editor.save();
  }, [editor, isInView]);

  useEffect(
    () => () => {
      attempt(editor.tidyFiles);
    },
    [attempt, editor],
  );

  useUnsavedInput(isPending || recorder.isRecording);
  usePreventRemove(isPending || recorder.isRecording, async ({ data }) => {
    if (recorder.isRecording) {
      await recorder.stop();
    }
    if (await editor.save()) {
      navigation.dispatch(data.action);
    }
  });

  return useLeaveGuard(hasFailed && !recorder.isRecording);
}
