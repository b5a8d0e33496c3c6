import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow } from '../../ui';

/** Skips the paywall: "Needs internet" comes before it, and opting out must work after a lapse. */
export function CommunityRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon glyph={Users} color="accent" />}
      title={t('community.title')}
      detail={t('stats.communityDetail')}
      onPress={() => navigation.navigate('Community')}
    />
  );
}
