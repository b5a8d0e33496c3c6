import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useBiometricMethod } from '../../hooks/useBiometricMethod';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  turnBiometricsOff,
  turnBiometricsOn,
} from '../../store/lock/lockActions';
import { lockSlot } from '../../store/lock/lockSlot';
import { SwitchRow } from '../../ui';

export function BiometricsRow() {
  const { t } = useTranslation();
  const store = useRecordStore();
  const services = useServices();
  const attempt = useAttempt();
  const isOn = useSlot(lockSlot).biometrics;
  const { isUnavailable, label, glyph } = useBiometricMethod();
  const toggle = isOn ? turnBiometricsOff : turnBiometricsOn;
  return (
    <SwitchRow
      title={label}
      detail={t(
        isUnavailable ? 'lock.biometrics.notSetUp' : 'lock.biometrics.detail',
      )}
      glyph={glyph}
      value={isOn}
      disabled={isUnavailable && !isOn}
      onChange={() => attempt(() => toggle(store, services))}
    />
  );
}
