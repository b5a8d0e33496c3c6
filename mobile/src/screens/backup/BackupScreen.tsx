import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { CloudObstacleBanner } from '../../components/CloudObstacleBanner';
import { useBackupRunner, useBackupStatus } from '../../hooks/useBackupStatus';
import { useCloudObstacle, useCloudSession } from '../../hooks/useCloud';
import { useSlot } from '../../hooks/useSlot';
import { accountSlot } from '../../store/account/accountSlot';
import { Button, Hint, ListCard, ListRow, Screen } from '../../ui';
import { BackupOverview } from './BackupOverview';
import { ConflictChoice } from './ConflictChoice';
import { OtherAccountChoice } from './OtherAccountChoice';

export function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runner = useBackupRunner();
  const session = useCloudSession();
  const obstacle = useCloudObstacle();
  const account = useSlot(accountSlot);
  const { running, isRequested, conflict, isOtherAccount } = useBackupStatus();
  const mustChoose = conflict !== undefined || isOtherAccount;

  function backUp() {
    runner.request();
    if (obstacle === 'signedOut') {
      navigation.navigate('SignIn');
    } else if (obstacle === 'notPremium') {
      navigation.navigate('Paywall', {});
    } else if (session && !obstacle) {
      runner.backUp(session);
    }
  }

  const footer = (
    <>
      {obstacle && <CloudObstacleBanner obstacle={obstacle} />}
      {obstacle === 'offline' && session && isRequested && (
        <Hint role="alert" centered>
          {t('backup.waiting')}
        </Hint>
      )}
      {!mustChoose && (
        <Button
          label={t('backup.now')}
          busy={running !== null}
          disabled={obstacle === 'notSetUp'}
          onPress={backUp}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('backup.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      {conflict && <ConflictChoice conflict={conflict} onAgreed={backUp} />}
      {isOtherAccount && account && (
        <OtherAccountChoice account={account} onAgreed={backUp} />
      )}
      {!mustChoose && <BackupOverview />}
      {!conflict && (
        <ListCard>
          <ListRow
            glyph={CloudDownload}
            title={t('backup.restore.title')}
            detail={t('backup.restore.hint')}
            onPress={() => navigation.navigate('Restore')}
          />
        </ListCard>
      )}
    </Screen>
  );
}
