import { useMemo, useState } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { localDateOf } from '@shiftworth/pay';
import type { DiaryEntry } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import type { AppRoutes } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import type { Clock } from '../../services/clock';
import { entrySlot } from '../../store/diary/entrySlots';
import { Loading, Screen } from '../../ui';
import { EntryPage } from './EntryPage';

export function DiaryEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'DiaryEditor'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [id] = useState(() => route.params.entryId ?? newId());
  const slot = useMemo(() => entrySlot(id), [id]);
  const { data: stored, error } = useLoadedSlot(slot);
  return stored !== undefined ? (
    <EntryPage opened={stored ?? blankEntry(id, clock)} />
  ) : (
    <Screen title={t('diary.editor.title')} onBack={navigation.goBack}>
      {error ? <FailureBanner error={error} /> : <Loading />}
    </Screen>
  );
}

function blankEntry(id: string, clock: Clock): DiaryEntry {
  const now = clock.now();
  return {
    id,
    date: localDateOf(now, clock.zone()),
    text: '',
    attachments: [],
    createdAt: now,
    updatedAt: now,
  };
}
