import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Job, Template } from '@shiftworth/records';
import { timeAfter } from '@shiftworth/reports';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { jobsSlot } from '../../store/slots';
import { Dot, ListCard, ListRow, Section, Text } from '../../ui';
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
      <Text variant="caption" color="muted">
        {t('rota.templates.hint')}
      </Text>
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
  const job = useSlot(jobsSlot).find(({ id }) => id === jobId);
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
