import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { useOpenPremium } from '../../hooks/usePremium';
import { Button } from '../../ui';

export function SimulatorButton() {
  const { t } = useTranslation();
  const openPremium = useOpenPremium();
  return (
    <Button
      look="soft"
      glyph={Calculator}
      label={t('simulator.title')}
      onPress={() => openPremium({ name: 'Simulator' })}
    />
  );
}
