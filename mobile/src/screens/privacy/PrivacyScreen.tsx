import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../config/appVersion';
import { Card, Column, Hint, Screen, Text } from '../../ui';

const TOPICS = [
  'onPhone',
  'noTracking',
  'backup',
  'community',
  'erasing',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      {TOPICS.map(topic => (
        <Card key={topic}>
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {t(`settings.privacy.${topic}.title`)}
            </Text>
            <Text color="muted">{t(`settings.privacy.${topic}.text`)}</Text>
          </Column>
        </Card>
      ))}
      <Hint centered>
        {t('settings.privacy.version', { version: APP_VERSION })}
      </Hint>
    </Screen>
  );
}
