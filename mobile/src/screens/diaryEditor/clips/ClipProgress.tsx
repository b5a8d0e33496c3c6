import { useTranslation } from 'react-i18next';
import { MINUTE, SECOND } from '@shiftworth/pay';
import { Column, Hint, Meter, Row, Text } from '../../../ui';

interface Props {
  label: string;
  positionMs: number;
  lengthMs: number;
}

export function ClipProgress({ label, positionMs, lengthMs }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" grow>
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        <Hint tabular>
          {t('diary.clips.progress', {
            position: minutesAndSeconds(positionMs),
            length: minutesAndSeconds(lengthMs),
          })}
        </Hint>
      </Row>
      <Meter label={label} share={positionMs / Math.max(lengthMs, 1)} />
    </Column>
  );
}

function minutesAndSeconds(ms: number): string {
  const seconds = String(Math.floor((ms % MINUTE) / SECOND));
  return `${Math.floor(ms / MINUTE)}:${seconds.padStart(2, '0')}`;
}
