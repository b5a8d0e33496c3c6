import { useEffect, useState } from 'react';
import type { Attachment } from '@shiftworth/records';
import { useServices } from '../providers/ServicesProvider';

/** Where to show or play an attachment from. Undefined while looking, null if its file cannot be had. */
export function useAttachmentUri({
  localPath,
}: Attachment): string | null | undefined {
  const { files } = useServices().media;
  const [found, setFound] = useState<{
    localPath: string;
    uri: string | null;
  }>();

  useEffect(() => {
    let isWanted = true;
    const show = (uri: string | null) =>
      isWanted && setFound({ localPath, uri });
    files.uriOf(localPath).then(show, () => show(null));
    return () => {
      isWanted = false;
    };
  }, [files, localPath]);

  return found?.localPath === localPath ? found.uri : undefined;
}
