import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { Banner, Card, IconButton, Screen } from '../../ui';
import { BreakList } from './BreakList';
import { DetailFields } from './DetailFields';
import { ExtraFields } from './ExtraFields';
import type { ShiftForm } from './form/shiftForm';
import type { Subject } from './form/shiftFromForm';
import { JobFields } from './JobFields';
import { PaySection } from './PaySection';
import { PlanBanner } from './PlanBanner';
import { SaveBar } from './SaveBar';
import { SaveTemplateButton } from './SaveTemplateButton';
import { ShiftTimeline } from './ShiftTimeline';
import { TimeFields } from './TimeFields';
import { useShiftEditor } from './useShiftEditor';

interface Props {
  initial: ShiftForm;
  subject: Subject;
}

export function ShiftEditor({ initial, subject }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useShiftEditor(initial, subject);
  const { form, job, shift, priced, problem, task } = editor;
  const { saved } = subject;
  // A template has no date, so an overlap does not bear on it.
  const canBeTemplate = !problem || problem.code === 'overlap';

  const deleteButton = saved && (
    <IconButton
      glyph={Trash}
      color="danger"
      label={t('editor.delete.label')}
      onPress={() => editor.remove(saved)}
    />
  );
  const footer = (
    <>
      {form.formState.isSubmitted && problem ? (
        <Banner
          tone="danger"
          message={t('editor.refused', { reason: problem.text })}
        />
      ) : (
        <FailureBanner error={task.error ?? editor.readError} />
      )}
      <SaveBar pay={priced?.pay} busy={task.busy} onSave={editor.save} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(saved ? 'editor.editTitle' : 'editor.addTitle')}
        onBack={navigation.goBack}
        actions={deleteButton}
        footer={footer}
      >
        {editor.isPlan && (
          <PlanBanner
            start={shift.start}
            onWorked={saved && (() => editor.saveAsWorked(saved))}
          />
        )}
        {job && <JobFields job={job} saved={saved} />}
        <Card>
          <TimeFields
            shift={shift}
            problem={problem}
            onRetimed={editor.keepBreaksInside}
          />
          {job && <ShiftTimeline shift={shift} color={job.color} />}
        </Card>
        <BreakList shift={shift} problem={problem} />
        <DetailFields />
        {job && <ExtraFields job={job} />}
        {priced && <PaySection priced={priced} />}
        {canBeTemplate && <SaveTemplateButton shift={shift} />}
      </Screen>
    </FormProvider>
  );
}
