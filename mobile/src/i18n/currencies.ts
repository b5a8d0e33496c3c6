import { data } from 'currency-codes';

// ISO 4217 also lists metals and accounting units, under made-up countries.
const NOT_MONEY =
  /^(Zz\d|International Monetary|Sistema Unitario|Member Countries)/i;

const CURRENCIES = data
  .filter(
    ({ countries }) => !countries.some(country => NOT_MONEY.test(country)),
  )
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    digits,
    countries,
  }));

export function currencyOf(code: string) {
  return (
    CURRENCIES.find(currency => currency.code === code) ?? {
      code,
      name: code,
      digits: 2,
      countries: [],
    }
  );
}

/** Pound Sterling (GBP) */
export function currencyTitle(code: string): string {
  return `${currencyOf(code).name} (${code})`;
}

/** Matches by code, name or country. An exact code, or else the current currency, comes first. */
export function findCurrencies(query: string, currentCode: string) {
  const words = query.trim().toUpperCase();
  const firstCode = words === '' ? currentCode : words;
  const matches = CURRENCIES.filter(({ code, name, countries }) =>
    [code, name, ...countries].some(text => text.toUpperCase().includes(words)),
  );
  return [
    ...matches.filter(({ code }) => code === firstCode),
    ...matches.filter(({ code }) => code !== firstCode),
  ];
}
