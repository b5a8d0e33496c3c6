import i18next from 'i18next';
import '.';

test('plurals are right without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  expect([0, 1, 2].map(count => i18next.t('backup.shifts', { count }))).toEqual(
    ['0 shifts', '1 shift', '2 shifts'],
  );
});
