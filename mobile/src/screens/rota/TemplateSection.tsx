import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { jobOf, type Job, type Template } from '@shiftworth/records';
import { timeAfter } from '@shiftworth/reports';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { jobsSlot } from '../../store/slots';
import { Dot, Hint, ListCard, ListRow, Section } from '../../ui';
import { StarterTemplatesButton } from './StarterTemplatesButton';

interface Props {
  templates: Template[];
  activeJob: Job;
}

export function TemplateSection({ templates, activeJob }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('rota.templates.title')}>
      <Hint>{t('rota.templates.hint')}</Hint>
      {templates.length === 0 && <StarterTemplatesButton job={activeJob} />}
      <ListCard>
        {templates.map(template => (
          <TemplateRow key={template.id} template={template} />
        ))}
        <ListRow
          glyph={Plus}
          title={t('rota.templates.add')}
          onPress={() => navigation.navigate('TemplateEditor', {})}
        />
      </ListCard>
    </Section>
  );
}

function TemplateRow({ template }: { template: Template }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { name, jobId, start, lengthMin } = template;
  const job = jobOf(useSlot(jobsSlot), jobId);
  const times = `${format.time(start)} – ${format.time(timeAfter(start, lengthMin))}`;
  return (
    <ListRow
      title={name}
      detail={[times, job?.name].join(' · ')}
      leading={job && <Dot color={job.color} />}
      onPress={() => navigation.navigate('TemplateEditor', { template })}
    />
  );
}
