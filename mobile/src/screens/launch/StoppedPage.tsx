import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '../../ui';

interface Props {
  title: string;
  message: string;
  onRetry(): void;
}

export function StoppedPage({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('ui.tryAgain')} onPress={onRetry} />}>
      <Notice tone="danger" title={title} message={message} />
    </Screen>
  );
}
