import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  clipsIn,
  isBlankEntry,
  photosIn,
  type DiaryEntry,
} from '@shiftworth/records';
import { DiaryLapsedBanner } from '../../components/DiaryLapsedBanner';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsPremium } from '../../hooks/usePremium';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { createEntryEditor } from '../../store/diary/entryEditor';
import { Banner, Card, Hint, IconButton, Screen, Text } from '../../ui';
import { AttachBar } from './AttachBar';
import { ClipList } from './clips/ClipList';
import { RecordingPanel } from './clips/RecordingPanel';
import { useRecorder } from './clips/useRecorder';
import { EntryFields } from './EntryFields';
import { PhotoGrid } from './photos/PhotoGrid';
import { useAutosave } from './useAutosave';
import { useRemovals } from './useRemovals';

export function EntryPage({ opened }: { opened: DiaryEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const failureText = useFailureText();
  const store = useRecordStore();
  const { files } = useServices().media;
  const canEdit = useCanEdit();
  const [editor] = useState(() => createEntryEditor(store, files, opened));
  const { entry, saved, error } = useStore(editor.state);
  const recorder = useRecorder(editor);
  const leave = useAutosave(editor, recorder);
  const { removeAttachment, deleteEntry } = useRemovals(editor, leave);
  const onRemove = canEdit ? removeAttachment : undefined;
  const photos = photosIn(entry.attachments);
  const clips = clipsIn(entry.attachments);
  const unsavedStatus = error === undefined ? 'saving' : 'notSaved';

  const actions = (
    <>
      <Hint>
        {t(`diary.editor.${entry === saved ? 'saved' : unsavedStatus}`)}
      </Hint>
      <IconButton
        glyph={Trash}
        color="danger"
        label={t('diary.editor.delete')}
        disabled={recorder.isRecording}
        onPress={deleteEntry}
      />
    </>
  );
  const footer = (
    <>
      {error !== undefined && (
        <Banner
          tone="danger"
          message={failureText(error)}
          action={{ label: t('ui.tryAgain'), onPress: editor.save }}
        />
      )}
      {recorder.isRecording ? (
        <RecordingPanel recorder={recorder} />
      ) : (
        <AttachBar editor={editor} recorder={recorder} />
      )}
    </>
  );

  return (
    <Screen
      title={t('diary.editor.title')}
      onBack={navigation.goBack}
      actions={!isBlankEntry(entry) && actions}
      footer={canEdit && footer}
    >
      {canEdit ? (
        <EntryFields entry={entry} onChange={editor.revise} />
      ) : (
        <>
          <DiaryLapsedBanner />
          <Card>
            <Text variant="heading">{format.date(entry.date)}</Text>
            {entry.text !== '' && <Text selectable>{entry.text}</Text>}
          </Card>
        </>
      )}
      {clips.length > 0 && (
        <ClipList
          clips={clips}
          isRecording={recorder.isRecording}
          onRemove={onRemove}
        />
      )}
      {photos.length > 0 && <PhotoGrid photos={photos} onRemove={onRemove} />}
    </Screen>
  );
}

/** Premium that ends in mid-sentence lets the user finish. */
function useCanEdit(): boolean {
  const isPremium = useIsPremium();
  const [wasPremium] = useState(isPremium);
  return isPremium || wasPremium;
}
