import { useTranslation } from 'react-i18next';
import { SECOND } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import { useNow } from '../../hooks/useNow';
import { FORGOTTEN_AFTER_MS } from '../../store/planned/dueReminders';
import { Banner } from '../../ui';

export function ForgottenBanner({
  openShift,
  onFix,
}: {
  openShift: Shift;
  onFix(): void;
}) {
  const { t } = useTranslation();
  const isForgotten = useNow(SECOND) - openShift.start >= FORGOTTEN_AFTER_MS;
  return (
    isForgotten && (
      <Banner
        tone="warning"
        message={t('today.forgotten')}
        action={{ label: t('today.setRealEnd'), onPress: onFix }}
      />
    )
  );
}
