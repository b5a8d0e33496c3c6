import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isBlankEntry,
  type Attachment,
  type DiaryEntry,
} from '@shiftworth/records';
import type { AttachmentFiles } from '../../services/media/attachmentFiles';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { removeUnusedFiles } from './attachmentActions';
import { entrySlot } from './entrySlots';
import { putEntry, removeEntry } from './storedEntries';

interface EditorState {
  entry: DiaryEntry;
  /** The same object as `entry` when there is nothing left to save. */
  saved: DiaryEntry;
  /** Why the last save failed. */
  error?: unknown;
}

/** An entry being written. A file is removed only after the record has let go of it. */
export interface EntryEditor {
  state: StoreApi<EditorState>;
  revise(fields: Partial<Pick<DiaryEntry, 'date' | 'text'>>): void;
  attach(attachment: Attachment): Promise<boolean>;
  detach(attachment: Attachment): Promise<boolean>;
  /** Resolves to whether it worked. A blank entry is not kept. */
  save(): Promise<boolean>;
  deleteEntry(): Promise<void>;
  /** Removes the files that the entry on disk does not hold. */
  tidyFiles(): Promise<void>;
}

export function createEntryEditor(
  store: RecordStore,
  files: AttachmentFiles,
  opened: DiaryEntry,
): EntryEditor {
  const state = createStore<EditorState>(() => ({
    entry: opened,
    saved: opened,
  }));
  const attached = () => state.getState().entry.attachments;
  const detached: Attachment[] = [];

  function revise(fields: Partial<DiaryEntry>) {
    const updatedAt = store.clock.now();
    state.setState(({ entry }) => ({
      entry: { ...entry, ...fields, updatedAt },
    }));
  }

  async function save() {
    const { entry, saved } = state.getState();
    const leaving = detached.splice(0);
    try {
      if (entry !== saved) {
        await store.change(draft =>
          isBlankEntry(entry)
            ? removeEntry(draft, entry.id)
            : putEdited(draft, entry),
        );
      }
      state.setState({ saved: entry, error: undefined });
      await removeUnusedFiles(store, files, entry.id, leaving);
      return true;
    } catch (error) {
      detached.push(...leaving);
      state.setState({ error });
      return false;
    }
  }

  function tidyFiles() {
    return removeUnusedFiles(store, files, opened.id, [
      ...attached(),
      ...detached,
    ]);
  }

  return {
    state,
    revise,
    save,
    tidyFiles,
    attach(attachment) {
      revise({ attachments: [...attached(), attachment] });
      return save();
    },
    detach(attachment) {
      revise({
        attachments: attached().filter(({ id }) => id !== attachment.id),
      });
      detached.push(attachment);
      return save();
    },
    async deleteEntry() {
      // With nothing left to save, no late save can bring the entry back.
      await save();
      await store.change(draft => removeEntry(draft, opened.id));
      state.setState(({ entry }) => ({ saved: entry, error: undefined }));
      await tidyFiles();
    },
  };
}

/** A file may have been uploaded since the editor opened, which only the stored entry knows. */
async function putEdited(draft: Draft, entry: DiaryEntry) {
  const stored = await draft.read(entrySlot(entry.id));
  const attachments = entry.attachments.map(
    edited => stored?.attachments.find(({ id }) => id === edited.id) ?? edited,
  );
  await putEntry(draft, { ...entry, attachments });
}
