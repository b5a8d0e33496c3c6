import { Suspense, useState } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { TaskButton } from '../../components/TaskButton';
import { useShareFile } from '../../hooks/useShareFile';
import { useTask } from '../../hooks/useTask';
import type { AppRoutes } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { Loading, Notice, Screen } from '../../ui';

export function PdfPreviewScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'PdfPreview'>) {
  const { t } = useTranslation();
  const { PdfView } = useServices().documents;
  const shareFile = useShareFile();
  const task = useTask();
  const [hasFailed, setHasFailed] = useState(false);
  const { uri } = route.params;
  return (
    <Screen
      title={t('report.preview')}
      onBack={navigation.goBack}
      scroll={false}
      footer={
        <TaskButton
          task={task}
          glyph={Share}
          label={t('report.share')}
          onPress={() => task.run(() => shareFile(uri))}
        />
      }
    >
      {hasFailed ? (
        <Notice
          tone="danger"
          title={t('report.notShown')}
          message={t('report.notShownHint')}
        />
      ) : (
        <Suspense fallback={<Loading />}>
          <PdfView uri={uri} onError={() => setHasFailed(true)} />
        </Suspense>
      )}
    </Screen>
  );
}
