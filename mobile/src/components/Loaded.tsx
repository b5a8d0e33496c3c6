import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../hooks/useFailureText';
import type { Loadable } from '../hooks/useSlot';
import { Banner, Loading } from '../ui';

interface Props<T> extends Loadable<T> {
  onRetry(): void;
  children(data: T): ReactNode;
}

/** Draws data once it is read, and until then a spinner or why it failed. */
export function Loaded<T>({ data, error, onRetry, children }: Props<T>) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (error !== undefined) {
    return (
      <Banner
        tone="danger"
        message={failureText(error)}
        action={{ label: t('ui.tryAgain'), onPress: onRetry }}
      />
    );
  }
  return data === undefined ? <Loading /> : children(data);
}
