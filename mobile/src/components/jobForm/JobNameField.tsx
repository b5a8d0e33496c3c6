import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';
import { useJobField } from './useJobField';

export function JobNameField() {
  const { t } = useTranslation();
  const name = useJobField('name');
  return (
    <TextField
      {...name}
      label={t('job.name')}
      placeholder={t('job.namePlaceholder')}
      autoCapitalize="words"
    />
  );
}
