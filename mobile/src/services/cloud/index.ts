import type { Api } from '@shiftworth/api';
import type { Auth } from './auth';
import type { MediaStore } from './mediaStore';

export interface CloudSession {
  userId: string;
  api: Api;
  mediaStore: MediaStore;
}

export interface Cloud {
  auth: Auth;
  /** Its calls fail unless this very user is signed in, so data never goes to another account. */
  sessionOf(userId: string): CloudSession;
}
