import { useEffect } from 'react';
import { Failure } from '../../i18n/Failure';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { removeStrayFiles } from '../../store/diary/removeStrayFiles';

/** Once a launch, erases diary files that were left behind when the app was killed. */
export function useStrayFileSweep() {
  const store = useRecordStore();
  const { files } = useServices().media;
  useEffect(() => {
    const sweep = async () =>
      removeStrayFiles(store, files, await files.list());
    sweep().catch(error => {
      // The Diary tab reports a diary that cannot be read.
      if (!(error instanceof Failure)) {
        console.error(error);
      }
    });
  }, [store, files]);
}
