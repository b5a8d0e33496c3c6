import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { useActiveJob } from '../hooks/useActiveJob';
import { useRetry } from '../hooks/useRetry';
import { useRota, type Rota } from '../hooks/useRota';
import { Screen } from '../ui';
import { Loaded } from './Loaded';
import { NoJobNotice } from './NoJobNotice';

interface Props {
  children(rota: Rota, activeJob: Job): ReactNode;
}

/** Draws a rota screen once the rota is read and there is a job to plan for. */
export function RotaGate(props: Props) {
  const [tries, retry] = useRetry();
  return <Attempt key={tries} {...props} onRetry={retry} />;
}

function Attempt({ children, onRetry }: Props & { onRetry(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rota = useRota();
  const job = useActiveJob();
  if (rota.data && job) {
    return children(rota.data, job);
  }
  return (
    <Screen title={t('rota.title')} onBack={navigation.goBack}>
      <Loaded {...rota} onRetry={onRetry}>
        {() => <NoJobNotice />}
      </Loaded>
    </Screen>
  );
}
