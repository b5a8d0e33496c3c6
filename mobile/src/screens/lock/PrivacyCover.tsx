import { StyleSheet, View } from 'react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Notice, useColors } from '../../ui';

/** What the app switcher shows in place of the app. */
export function PrivacyCover() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.cover, { backgroundColor: colors.page }]}>
      <Notice glyph={LockKeyhole} title={t('lock.cover')} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center' },
});
