import { readDeviceLocale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'BR',
  getCurrencies: () => ['BRL', 'GBP'],
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-GB' }],
  getNumberFormatSettings: () => ({ decimalSeparator: ',' }),
  uses24HourClock: () => true,
}));

test("the locale follows the phone's first preferences", () => {
  expect(readDeviceLocale()).toEqual({
    languageTag: 'pt-BR',
    region: 'BR',
    currency: 'BRL',
    decimalSeparator: ',',
    uses24HourClock: true,
    weekStartsOn: 0,
  });
});
