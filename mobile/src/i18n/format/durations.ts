import type { TFunction } from 'i18next';

export function durationFormats(t: TFunction) {
  return {
    /** 7 h 30 min */
    duration(exactMinutes: number) {
      const total = Math.round(exactMinutes);
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      if (minutes === 0) {
        return t('units.hours', { hours });
      }
      return hours === 0
        ? t('units.minutes', { minutes })
        : t('units.hoursAndMinutes', { hours, minutes });
    },
    /** 7:30:05 */
    stopwatch(exactMinutes: number) {
      const seconds = Math.round(exactMinutes * 60);
      const twoDigits = (value: number) =>
        String(Math.floor(value) % 60).padStart(2, '0');
      return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
    },
  };
}
