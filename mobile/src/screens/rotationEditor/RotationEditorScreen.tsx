import { useState } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  rotationSchema,
  WEEKDAYS,
  type Job,
  type Rotation,
  type Template,
} from '@shiftworth/records';
import { RecordEditor } from '../../components/RecordEditor';
import { RotaGate } from '../../components/RotaGate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AppRoutes } from '../../navigation/routes';
import { useRecordStore } from '../../providers/StoreProvider';
import { deleteRotation, saveRotation } from '../../store/rota/rotaActions';
import { RotationFields } from './RotationFields';
import { useTemplateChoices } from './useTemplateChoices';

export function RotationEditorScreen({
  route,
}: NativeStackScreenProps<AppRoutes, 'RotationEditor'>) {
  return (
    <RotaGate>
      {({ templates }, activeJob) => (
        <Editor
          saved={route.params.rotation}
          templates={templates}
          activeJob={activeJob}
        />
      )}
    </RotaGate>
  );
}

interface Props {
  saved: Rotation | undefined;
  templates: Template[];
  activeJob: Job;
}

function Editor({ saved, templates, activeJob }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const [initial] = useState(saved ?? aWeekOff);
  const form = useSchemaForm(rotationSchema, initial);
  const { choices, choiceFor } = useTemplateChoices(templates, activeJob);

  function save(rotation: Rotation) {
    // A cycle of another length has no place to follow on from.
    const firstDay =
      rotation.days.length === initial.days.length ? rotation.firstDay : null;
    const used = choices.filter(({ id }) => rotation.days.includes(id));
    return saveRotation(store, { ...rotation, firstDay }, used);
  }

  return (
    <RecordEditor
      title={t(`rota.rotations.${saved ? 'edit' : 'add'}`)}
      form={form}
      onSave={save}
      removal={
        saved && {
          title: t('rota.delete.title', { name: saved.name }),
          message: t('rota.delete.message'),
          run: () => deleteRotation(store, saved.id),
        }
      }
    >
      <RotationFields choices={choices} choiceFor={choiceFor} />
    </RecordEditor>
  );
}

function aWeekOff(): Rotation {
  return {
    id: newId(),
    name: '',
    days: WEEKDAYS.map(() => null),
    firstDay: null,
  };
}
