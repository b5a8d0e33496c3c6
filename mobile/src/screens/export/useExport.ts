import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../../hooks/usePremium';
import { useShareFile } from '../../hooks/useShareFile';
import { useSlot } from '../../hooks/useSlot';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { jobsSlot } from '../../store/slots';
import { createWording } from './createWording';
import { saveReport, type FileKind, type Step } from './saveReport';
import type { Selection } from './useSelection';

export function useExport({ range, filters, shifts = [] }: Selection) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, locale } = useServices();
  const format = useFormat();
  const jobs = useSlot(jobsSlot);
  const isPremium = useIsPremium();
  const shareFile = useShareFile();
  const { run, error } = useTask();
  const [step, setStep] = useState<Step>();

  /** Waits a frame, so that the step is drawn before its work holds the thread. */
  async function announce(next: Step) {
    setStep(next);
    await new Promise(resolve => requestAnimationFrame(resolve));
  }

  async function exportTo(kind: FileKind, open: (uri: string) => unknown) {
    // Premium can run out while this screen is open.
    if (!isPremium) {
      return navigation.navigate('Paywall', {});
    }
    const uri = await saveReport(
      kind,
      { range, jobs, shifts, filterNames: filters.map(({ name }) => name) },
      { documents, wording: createWording(locale, format, t), announce },
    ).finally(() => setStep(undefined));
    if (navigation.isFocused()) {
      await open(uri);
    }
  }

  return {
    step,
    error,
    share: (kind: FileKind) => run(() => exportTo(kind, shareFile)),
    preview: () =>
      run(() =>
        exportTo('pdf', uri => navigation.navigate('PdfPreview', { uri })),
      ),
  };
}
