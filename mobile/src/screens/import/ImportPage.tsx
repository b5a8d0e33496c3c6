import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { Card, Meter, Screen, Text } from '../../ui';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  /** The page's buttons. Progress takes their place while the file is read. */
  actions: ReactNode;
  children: ReactNode;
}

export function ImportPage({ flow, actions, children }: Props) {
  const { t } = useTranslation();
  const footer =
    flow.progress === null ? (
      <>
        <FailureBanner error={flow.task.error} />
        {actions}
      </>
    ) : (
      <Card>
        <Text variant="strong">{t('importing.reading')}</Text>
        <Meter label={t('importing.reading')} share={flow.progress} />
      </Card>
    );
  return (
    <Screen title={t('importing.title')} onBack={flow.goBack} footer={footer}>
      {children}
    </Screen>
  );
}
