import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@shiftworth/pay';
import { FailureBanner } from '../../components/FailureBanner';
import { SaveTemplateButton } from '../../components/SaveTemplateButton';
import { ShiftTimeline } from '../../components/ShiftTimeline';
import { useNow } from '../../hooks/useNow';
import { Banner, Card, IconButton, Screen } from '../../ui';
import { BreakList } from './BreakList';
import { DetailFields } from './DetailFields';
import { ExtraFields } from './ExtraFields';
import type { ShiftForm } from './form/shiftForm';
import type { Subject } from './form/shiftFromForm';
import { JobFields } from './JobFields';
import { PaySection } from './PaySection';
import { SaveBar } from './SaveBar';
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
  const now = useNow(MINUTE);
  const { saved } = subject;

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
          <Banner
            tone="info"
            message={t('planned.banner')}
            action={
              saved && shift.start <= now
                ? {
                    label: t('planned.markWorked'),
                    onPress: () => editor.saveAsWorked(saved),
                  }
                : undefined
            }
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
        {(!problem || problem.code === 'overlap') && (
          <SaveTemplateButton shift={shift} />
        )}
      </Screen>
    </FormProvider>
  );
}
