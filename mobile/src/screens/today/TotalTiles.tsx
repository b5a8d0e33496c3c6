import { useTranslation } from 'react-i18next';
import { useFormat } from '../../providers/FormatProvider';
import { FigureTile, SideBySide } from '../../ui';
import type { Earnings } from './useEarnings';

const CHARACTERS_IN_HALF_A_ROW = 13;

export function TotalTiles({ earnings }: { earnings: Earnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, date, isToday, isThisWeek, day, week } = earnings;
  const weekPay = format.money(week.pay);
  return (
    <SideBySide stacked={weekPay.length > CHARACTERS_IN_HALF_A_ROW}>
      {open ? (
        <FigureTile
          label={isToday ? t('today.title') : format.day(date)}
          figure={format.money(day.pay)}
          detail={format.duration(day.workedMin)}
        />
      ) : (
        <FigureTile
          label={t(isToday ? 'today.workedToday' : 'shift.worked')}
          figure={format.duration(day.workedMin)}
          detail={t('shift.count', { count: day.shifts })}
        />
      )}
      <FigureTile
        label={t(`history.period.week.${isThisWeek ? 'current' : 'last'}`)}
        figure={weekPay}
        detail={format.duration(week.workedMin)}
      />
    </SideBySide>
  );
}
