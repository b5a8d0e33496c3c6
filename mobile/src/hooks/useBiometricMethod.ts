import { useEffect, useState } from 'react';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useServices } from '../providers/ServicesProvider';
import type { BiometricKind } from '../services/biometrics';
import { useAppState } from './useAppState';

/** What this phone offers. It is asked again after a trip to the phone's settings. */
export function useBiometricMethod() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const appState = useAppState();
  const [kind, setKind] = useState<BiometricKind | null>();

  useEffect(() => {
    biometrics.kind().then(setKind, () => setKind(null));
  }, [biometrics, appState]);

  return {
    isUnavailable: kind === null,
    label: t(`lock.biometrics.use.${kind ?? 'other'}`),
    glyph: kind === 'faceId' ? ScanFace : Fingerprint,
  };
}
