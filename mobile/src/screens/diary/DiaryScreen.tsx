import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsPremium, useOpenPremium } from '../../hooks/usePremium';
import { useRetry } from '../../hooks/useRetry';
import { Banner, Button, Loading, Notice, Screen } from '../../ui';
import { DiaryOffer } from './DiaryOffer';
import { EntryList } from './EntryList';
import { useEntries } from './useEntries';

export function DiaryScreen() {
  const [tries, retry] = useRetry();
  return <Diary key={tries} onRetry={retry} />;
}

function Diary({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const isPremium = useIsPremium();
  const openPremium = useOpenPremium();
  const { data: entries, error } = useEntries();
  const title = t('diary.title');
  const add = () => openPremium({ name: 'DiaryEditor', params: {} });
  const addButton = (
    <Button label={t('diary.add')} glyph={Plus} onPress={add} />
  );

  if (!entries) {
    return (
      <Screen title={title}>
        {error === undefined ? (
          <Loading />
        ) : (
          <Banner
            tone="danger"
            message={failureText(error)}
            action={{ label: t('ui.tryAgain'), onPress: onRetry }}
          />
        )}
      </Screen>
    );
  }
  if (entries.length > 0) {
    return (
      <Screen title={title} scroll={false} footer={isPremium && addButton}>
        <EntryList entries={entries} hasLapsed={!isPremium} />
      </Screen>
    );
  }
  return isPremium ? (
    <Screen title={title} footer={addButton}>
      <Notice
        glyph={NotebookPen}
        title={t('diary.empty.title')}
        message={t('diary.empty.message')}
      />
    </Screen>
  ) : (
    <Screen
      title={title}
      footer={<Button label={t('diary.offer.action')} onPress={add} />}
    >
      <DiaryOffer />
    </Screen>
  );
}
