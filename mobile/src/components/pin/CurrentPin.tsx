import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { readStoredPin, type StoredPin } from '../../store/lock/storedPin';
import { Button, Notice } from '../../ui';
import { PinCheck, type PinCheckProps } from './PinCheck';

/** Asks for the PIN, or says what to do when the phone no longer has it. */
export function CurrentPin(props: Omit<PinCheckProps, 'stored'>) {
  const { t } = useTranslation();
  const { keystore } = useServices();
  const [stored, setStored] = useState<StoredPin | 'unreadable'>();

  const read = useCallback(() => {
    readStoredPin(keystore).then(setStored, () => setStored('unreadable'));
  }, [keystore]);
  useEffect(read, [read]);

  if (stored === 'unreadable') {
    return (
      <Notice
        tone="warning"
        title={t('lock.unreadable.title')}
        message={t('lock.unreadable.message')}
      >
        <Button look="soft" label={t('ui.tryAgain')} onPress={read} />
      </Notice>
    );
  }
  return stored ? <PinCheck {...props} stored={stored} /> : null;
}
