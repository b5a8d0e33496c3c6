import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { lastFinishedWeek } from '@shiftworth/reports';
import { CloudObstacleBanner } from '../../components/CloudObstacleBanner';
import { useCloudObstacle, useCloudSession } from '../../hooks/useCloud';
import { useToday } from '../../hooks/useNow';
import { useSlot } from '../../hooks/useSlot';
import { communitySlot } from '../../store/community/communitySlot';
import { Banner, Column, Screen, Text } from '../../ui';
import { Disclosure } from './Disclosure';
import { OptInSwitch } from './OptInSwitch';
import { WeekComparison } from './WeekComparison';

export function CommunityScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = useCloudObstacle();
  const session = useCloudSession();
  const membership = useSlot(communitySlot);
  const week = lastFinishedWeek(useToday());
  const consentOf = membership?.consentOf;
  // Consent outlasts signing out, so it stays in view to be withdrawn.
  const isOn = session ? consentOf === session.userId : Boolean(consentOf);
  const usableSession = obstacle ? null : session;
  return (
    <Screen
      title={t('community.title')}
      onBack={navigation.goBack}
      footer={
        <OptInSwitch
          isOn={isOn}
          isWeekSent={membership?.sentWeek === week.from}
          session={usableSession}
        />
      }
    >
      {obstacle && <CloudObstacleBanner obstacle={obstacle} />}
      {consentOf === null && (
        <Banner
          tone="info"
          message={t(`community.removal.${session ? 'waiting' : 'signedOut'}`)}
        />
      )}
      {isOn && usableSession ? (
        <WeekComparison api={usableSession.api} week={week} />
      ) : (
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('community.intro.title')}
          </Text>
          <Text color="muted">{t('community.intro.message')}</Text>
        </Column>
      )}
      <Disclosure />
    </Screen>
  );
}
