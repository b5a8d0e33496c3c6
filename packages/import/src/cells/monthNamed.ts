/** English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTH_NAMES = [
  'january januar janner janvier enero janeiro gennaio januari',
  'february februar fevrier febrero fevereiro febbraio februari',
  'march marz maerz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maio maggio mei',
  'june juni juin junio junho giugno',
  'july juli juillet julio julho luglio',
  'august aout agosto augustus',
  'september septembre septiembre setembro settembre',
  'october oktober octobre octubre outubro ottobre',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dezembro dicembre',
].map(names => ` ${names}`);

/** 1 to 12 for a month's name or its first letters, and 0 for any other word. */
export function monthNamed(word: string): number {
  return word.length < 3
    ? 0
    : MONTH_NAMES.findIndex(names => names.includes(` ${word}`)) + 1;
}
