import { useTranslation } from 'react-i18next';
import { MINUTE } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../../ui';

interface Props {
  start: Instant;
  /** Offered once the start has passed. */
  onWorked?(): void;
}

export function PlanBanner({ start, onWorked }: Props) {
  const { t } = useTranslation();
  const hasBegun = start <= useNow(MINUTE);
  const action =
    onWorked && hasBegun
      ? { label: t('planned.markWorked'), onPress: onWorked }
      : undefined;
  return <Banner tone="info" message={t('planned.banner')} action={action} />;
}
