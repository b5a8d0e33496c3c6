import { useState } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import {
  templateSchema,
  type Job,
  type Rotation,
  type Template,
} from '@shiftworth/records';
import { STARTER_TEMPLATES } from '@shiftworth/reports';
import { RecordEditor } from '../../components/RecordEditor';
import { RotaGate } from '../../components/RotaGate';
import { useField } from '../../hooks/useField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStarterTemplate } from '../../hooks/useStarterTemplate';
import type { AppRoutes } from '../../navigation/routes';
import { useRecordStore } from '../../providers/StoreProvider';
import { deleteTemplate, saveTemplates } from '../../store/rota/rotaActions';
import { TextField } from '../../ui';
import { TemplateBreaks } from './TemplateBreaks';
import { TemplateTerms } from './TemplateTerms';
import { TemplateTimes } from './TemplateTimes';

export function TemplateEditorScreen({
  route,
}: NativeStackScreenProps<AppRoutes, 'TemplateEditor'>) {
  return (
    <RotaGate>
      {({ rotations }, activeJob) => (
        <Editor
          saved={route.params.template}
          rotations={rotations}
          activeJob={activeJob}
        />
      )}
    </RotaGate>
  );
}

interface Props {
  saved: Template | undefined;
  rotations: Rotation[];
  activeJob: Job;
}

function Editor({ saved, rotations, activeJob }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const fromStarter = useStarterTemplate();
  const [initial] = useState(
    () =>
      saved ?? { ...fromStarter(STARTER_TEMPLATES[0], activeJob), name: '' },
  );
  const form = useSchemaForm(templateSchema, initial);
  const isInRotation = rotations.some(({ days }) => days.includes(initial.id));
  return (
    <RecordEditor
      title={t(`rota.templates.${saved ? 'edit' : 'add'}`)}
      form={form}
      onSave={template => saveTemplates(store, [template])}
      removal={
        saved && {
          title: t('rota.delete.title', { name: saved.name }),
          message: t(`rota.delete.${isInRotation ? 'inRotation' : 'message'}`),
          run: () => deleteTemplate(store, saved.id),
        }
      }
    >
      <TextField
        {...useField(form.control, 'name')}
        label={t('rota.templates.name')}
        placeholder={t('rota.starters.early')}
        hint={saved && t('rota.plansStay')}
      />
      <TemplateTimes />
      <TemplateBreaks />
      <TemplateTerms />
    </RecordEditor>
  );
}
