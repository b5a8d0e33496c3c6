import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Hint, ListCard, ListRow, Section } from '../../ui';

const SENT = [
  { name: 'hours', glyph: Clock },
  { name: 'hourlyPay', glyph: Banknote },
  { name: 'group', glyph: Users },
  { name: 'ids', glyph: Shuffle },
] as const;

/** Must name every field of the `uploadWeekly` request. */
export function Disclosure() {
  const { t } = useTranslation();
  return (
    <Section title={t('community.disclosure.title')}>
      <ListCard>
        {SENT.map(({ name, glyph }) => (
          <ListRow
            key={name}
            glyph={glyph}
            title={t(`community.disclosure.${name}`)}
            detail={t(`community.disclosure.${name}Detail`)}
          />
        ))}
      </ListCard>
      <Hint>{t('community.disclosure.never')}</Hint>
      <Hint>{t('community.disclosure.removal')}</Hint>
    </Section>
  );
}
