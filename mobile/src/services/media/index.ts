import { deviceAttachmentFiles, type AttachmentFiles } from './attachmentFiles';
import { deviceAudio, type ClipAudio } from './audio';
import { devicePermissions, type MediaPermissions } from './permissions';
import { devicePhotoPicker, type PhotoPicker } from './photoPicker';

export interface Media {
  files: AttachmentFiles;
  photos: PhotoPicker;
  audio: ClipAudio;
  permissions: MediaPermissions;
}

export function createDeviceMedia(): Media {
  return {
    files: deviceAttachmentFiles,
    photos: devicePhotoPicker,
    audio: deviceAudio,
    permissions: devicePermissions,
  };
}
