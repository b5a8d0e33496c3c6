import { useEffect, useState } from 'react';
import type { Attachment } from '@shiftworth/records';
import { useServices } from '../providers/ServicesProvider';
import { fetchFile } from '../store/backup/cloudFiles';
import { useCloudSession } from './useCloud';
import { useIsOnline } from './useIsOnline';

/**
 * Where to show or play an attachment from. A restored one is downloaded now.
 * Undefined while looking, null if its file cannot be had.
 */
export function useAttachmentUri({
  localPath,
  remoteKey,
}: Attachment): string | null | undefined {
  const { files } = useServices().media;
  const session = useCloudSession();
  const mediaStore = useIsOnline() ? session?.mediaStore : undefined;
  const [found, setFound] = useState<{
    localPath: string;
    uri: string | null;
  }>();

  useEffect(() => {
    let isWanted = true;
    const show = (uri: string | null) =>
      isWanted && setFound({ localPath, uri });
    fetchFile(files, mediaStore, { localPath, remoteKey }).then(show, () =>
      show(null),
    );
    return () => {
      isWanted = false;
    };
  }, [files, mediaStore, localPath, remoteKey]);

  return found?.localPath === localPath ? found.uri : undefined;
}
