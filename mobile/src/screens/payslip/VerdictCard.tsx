import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Verdict } from '@shiftworth/reports';
import { radius, space } from '@shiftworth/theme';
import { VERDICT_TONES } from '../../components/payslip/verdictTones';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { saveCheck } from '../../store/payslipActions';
import {
  Button,
  Card,
  Column,
  Icon,
  Row,
  SwitchRow,
  Text,
  useColors,
} from '../../ui';
import { TONES } from '../../ui/tones';
import { explainVerdict } from './explainVerdict';

interface Props {
  verdict: Verdict;
  expected: number;
  onEdit(): void;
}

export function VerdictCard({ verdict, expected, onEdit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const store = useRecordStore();
  const attempt = useAttempt();
  const { check, status, gap } = verdict;
  const { ink, ground, glyph } = TONES[VERDICT_TONES[status]];
  const setSettled = (settled: boolean) =>
    attempt(() =>
      saveCheck(store, { ...check, settledAmount: settled ? gap : 0 }),
    );
  return (
    <Card>
      <Row
        gap="md"
        style={[styles.headline, { backgroundColor: colors[ground] }]}
      >
        <Icon glyph={glyph} color={ink} />
        <Column gap="xxs" grow>
          <Text role="alert" variant="figure" color={ink}>
            {t(`payslip.verdict.${status}`, { gap: format.money(gap) })}
          </Text>
          <Text variant="caption" color={ink}>
            {t('payslip.verdict.figures', {
              paid: format.money(check.gross),
              expected: format.money(expected),
            })}
          </Text>
        </Column>
      </Row>
      {explainVerdict(verdict, t, format).map((sentence, index) => (
        <Text key={index}>{sentence}</Text>
      ))}
      {(status === 'short' || status === 'settled') && (
        <SwitchRow
          title={t('payslip.verdict.settle')}
          detail={t('payslip.verdict.settleHint')}
          value={status === 'settled'}
          onChange={setSettled}
        />
      )}
      <Button look="soft" label={t('payslip.form.change')} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { padding: space.md, borderRadius: radius.control },
});
