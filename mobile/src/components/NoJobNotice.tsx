import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

/** Stands in for a shift's form or the rota while no job is current. */
export function NoJobNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice title={t('editor.noJob.title')} message={t('editor.noJob.message')}>
      <Button
        label={t('editor.noJob.action')}
        onPress={() => navigation.navigate('Jobs')}
      />
    </Notice>
  );
}
