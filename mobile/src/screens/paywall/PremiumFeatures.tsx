import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../ui';

const FEATURES = [
  { name: 'backup', glyph: CloudUpload },
  { name: 'export', glyph: FileText },
  { name: 'stats', glyph: ChartColumn },
  { name: 'forecast', glyph: TrendingUp },
  { name: 'rates', glyph: Coins },
  { name: 'diary', glyph: NotebookPen },
  { name: 'community', glyph: Users },
] as const;

export function PremiumFeatures() {
  const { t } = useTranslation();
  return (
    <Card>
      {FEATURES.map(({ name, glyph }) => (
        <Row key={name} gap="md">
          <Icon glyph={glyph} color="accent" />
          <Text>{t(`premium.features.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}
