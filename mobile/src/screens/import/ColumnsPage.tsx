import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLUMN_ROLES, type Column, type ColumnRole } from '@shiftworth/import';
import { Banner, Button, SelectField, Text } from '../../ui';
import { ImportPage } from './ImportPage';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  columns: Column[];
  /** The last matching gave no shifts. */
  wasRefused?: boolean;
  onDone(roles: ColumnRole[]): void;
}

const SAMPLES_LENGTH = 90;

export function ColumnsPage({ flow, columns, wasRefused, onDone }: Props) {
  const { t } = useTranslation();
  const [roles, setRoles] = useState(columns.map(({ role }) => role));
  const options = COLUMN_ROLES.map(value => ({
    value,
    label: t(`importing.columns.roles.${value}`),
  }));
  const actions = (
    <>
      {wasRefused && (
        <Banner tone="danger" message={t('importing.columns.incomplete')} />
      )}
      <Button label={t('importing.continue')} onPress={() => onDone(roles)} />
    </>
  );
  return (
    <ImportPage flow={flow} actions={actions}>
      <Text role="heading" variant="figure">
        {t('importing.columns.question')}
      </Text>
      <Text color="muted">{t('importing.columns.hint')}</Text>
      {columns.map(({ heading, samples, role }, index) => (
        <SelectField
          key={index}
          label={
            heading || t('importing.columns.unnamed', { number: index + 1 })
          }
          hint={
            [...new Set(samples)].join(' · ').slice(0, SAMPLES_LENGTH) ||
            t('importing.columns.empty')
          }
          options={options}
          value={roles[index] ?? role}
          onChange={chosen =>
            setRoles(roles.map((other, at) => (at === index ? chosen : other)))
          }
        />
      ))}
    </ImportPage>
  );
}
