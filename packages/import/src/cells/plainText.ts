const ALREADY_PLAIN = /^[!-@]*$/;

/** Lower case, without accents, and with ordinary digits, dashes and single spaces. */
export function plainText(cell = ''): string {
  if (ALREADY_PLAIN.test(cell)) {
    return cell;
  }
  return cell
    .replace(/[^ -~]+/g, run =>
      run
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|[\u200b-\u200f]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-'),
    )
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
