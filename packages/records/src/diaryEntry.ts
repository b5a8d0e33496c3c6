import { z } from 'zod';
import { idSchema, instantSchema, LIMITS, localDateSchema } from './fields';

/** No folders, so a restored record can never point outside the diary's own. */
const fileNameSchema = z.string().regex(/^[\w-]{1,64}\.[a-z0-9]{1,5}$/);

const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'audio']),
  /** A bare file name, because iOS moves the app's folder at each update. */
  localPath: fileNameSchema,
  remoteKey: z.string().nullable(),
  durationSec: z
    .int()
    .min(1)
    .max(LIMITS.clipMinutes * 60)
    .nullable(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});

export const diaryEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  text: z.string().max(LIMITS.entryLength),
  attachments: z
    .array(attachmentSchema)
    .refine(all => photosIn(all).length <= LIMITS.entryPhotos),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export function photosIn(attachments: Attachment[]): Attachment[] {
  return attachments.filter(({ kind }) => kind === 'photo');
}

export function clipsIn(attachments: Attachment[]): Attachment[] {
  return attachments.filter(({ kind }) => kind === 'audio');
}

export function isBlankEntry({ text, attachments }: DiaryEntry): boolean {
  return text.trim() === '' && attachments.length === 0;
}
