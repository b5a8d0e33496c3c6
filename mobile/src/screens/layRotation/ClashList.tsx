import { useTranslation } from 'react-i18next';
import { dateOfShift } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import type { Clash } from '@shiftworth/reports';
import { useFormat } from '../../providers/FormatProvider';
import { ListCard, ListRow, Section } from '../../ui';

const MOST_LISTED = 31;

export function ClashList({ clashes }: { clashes: Clash[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayOf = (shift: Shift) => format.day(dateOfShift(shift));
  const unlisted = clashes.length - MOST_LISTED;
  return (
    <Section title={t('rota.lay.clashes')}>
      <ListCard>
        {clashes.slice(0, MOST_LISTED).map(({ shift, other }) => (
          <ListRow
            key={shift.start}
            title={dayOf(shift)}
            detail={t('rota.lay.overlaps', {
              times: format.shiftTimes(other),
              day: dayOf(other),
            })}
          />
        ))}
        {unlisted > 0 && (
          <ListRow title={t('rota.lay.more', { count: unlisted })} />
        )}
      </ListCard>
    </Section>
  );
}
