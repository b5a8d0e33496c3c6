import { useState } from 'react';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { Button, Column, Meter, Segments, SideBySide, Text } from '../../ui';
import { FILE_KINDS, STEPS, type FileKind, type Step } from './saveReport';
import { useExport } from './useExport';
import type { Selection } from './useSelection';

export function ExportActions({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<FileKind>('pdf');
  const { step, error, share, preview } = useExport(selection);
  const disabled = !selection.shifts?.length || step !== undefined;
  return (
    <>
      <FailureBanner error={error} />
      {step ? (
        <Progress step={step} />
      ) : (
        <Segments
          label={t('report.fileType')}
          options={FILE_KINDS.map(value => ({
            value,
            label: t(`report.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <SideBySide>
        {kind === 'pdf' && (
          <Button
            look="soft"
            glyph={Eye}
            label={t('report.preview')}
            disabled={disabled}
            onPress={preview}
          />
        )}
        <Button
          glyph={Share}
          label={t('report.share')}
          disabled={disabled}
          onPress={() => share(kind)}
        />
      </SideBySide>
    </>
  );
}

function Progress({ step }: { step: Step }) {
  const { t } = useTranslation();
  const label = t(`report.steps.${step}`);
  return (
    <Column gap="sm">
      <Text aria-live="polite" variant="label" color="muted">
        {label}
      </Text>
      <Meter
        label={label}
        share={(STEPS.indexOf(step) + 1) / (STEPS.length + 1)}
      />
    </Column>
  );
}
