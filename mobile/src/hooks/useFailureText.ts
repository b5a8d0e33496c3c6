import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@shiftworth/api';
import { dateOfShift } from '@shiftworth/pay';
import { LIMITS } from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import { useFormat } from '../providers/FormatProvider';
import { useServices } from '../providers/ServicesProvider';
import { ShiftRefusal } from '../store/ShiftRefusal';

/** Puts any error into words for the user. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { network } = useServices();
  return useCallback(
    error => {
      if (error instanceof ShiftRefusal && error.problem.code === 'overlap') {
        return t('validation.overlap', {
          date: format.date(dateOfShift(error.problem.other)),
        });
      }
      if (error instanceof Failure) {
        return t(error.textKey, LIMITS);
      }
      if (error instanceof ApiError) {
        return t(
          error.code === 'unreachable' && !network.isOnline()
            ? 'failures.needsInternet'
            : `failures.cloud.${error.code}`,
        );
      }
      console.error(error);
      return t('failures.unexpected');
    },
    [t, format, network],
  );
}
