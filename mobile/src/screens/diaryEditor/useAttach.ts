import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { LIMITS, photosIn } from '@shiftworth/records';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../../i18n/Failure';
import { useServices } from '../../providers/ServicesProvider';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import type { Sensor } from '../../services/media/permissions';
import type { PhotoSource } from '../../services/media/photoPicker';
import { keepAttachment } from '../../store/diary/attachmentActions';
import type { EntryEditor } from '../../store/diary/entryEditor';
import type { Recorder } from './clips/useRecorder';

/** The three ways to attach something, each behind the permission it needs. */
export function useAttach(editor: EntryEditor, recorder: Recorder) {
  const { files, photos, permissions } = useServices().media;
  const { run, busy, error } = useTask();
  const [denied, setDenied] = useState<Sensor | null>(null);
  const photosLeft = useStore(
    editor.state,
    ({ entry }) => LIMITS.entryPhotos - photosIn(entry.attachments).length,
  );

  // The app can lock while the camera is up.
  useUnsavedInput(busy);

  // The explanation gives its room back once the user carries on writing.
  useEffect(
    () =>
      editor.state.subscribe((now, before) => {
        if (now.entry !== before.entry) {
          setDenied(null);
        }
      }),
    [editor],
  );

  function runWith(sensor: Sensor | null, work: () => Promise<void>) {
    return run(async () => {
      const isAllowed = sensor === null || (await permissions.request(sensor));
      setDenied(isAllowed ? null : sensor);
      if (isAllowed) {
        await work();
      }
    });
  }

  async function addPhotos(source: PhotoSource) {
    try {
      for (const uri of await photos.pick(source, photosLeft)) {
        await editor.attach(
          await keepAttachment(files, uri, {
            kind: 'photo',
            durationSec: null,
          }),
        );
      }
    } catch (cause) {
      throw new Failure('diary.photos.notAdded', cause);
    }
  }

  return {
    busy,
    error,
    denied,
    photosLeft,
    takePhoto: () => runWith('camera', () => addPhotos('camera')),
    choosePhotos: () => runWith(null, () => addPhotos('library')),
    record: () => runWith('microphone', recorder.start),
  };
}
