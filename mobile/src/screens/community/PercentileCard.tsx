import { useTranslation } from 'react-i18next';
import { useFormat } from '../../providers/FormatProvider';
import { Card, Row, Text } from '../../ui';
import { PercentileScale } from './PercentileScale';

interface Props {
  measure: 'hours' | 'hourlyPay';
  figure: string;
  percentile: number;
}

export function PercentileCard({ measure, figure, percentile }: Props) {
  const { t } = useTranslation();
  const percent = useFormat().percent(percentile);
  return (
    <Card>
      <Row spread wrap>
        <Text role="heading" variant="heading">
          {t(`community.${measure}.title`)}
        </Text>
        <Text variant="figure" color="accent" tabular>
          {figure}
        </Text>
      </Row>
      <Text>
        {t(`community.${measure}.${placeOf(percentile)}`, { percent })}
      </Text>
      <PercentileScale percentile={percentile} />
    </Card>
  );
}

function placeOf(percentile: number) {
  if (percentile === 0) {
    return 'lowest';
  }
  return percentile === 100 ? 'highest' : 'between';
}
