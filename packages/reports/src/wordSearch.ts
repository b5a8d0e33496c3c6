const ACCENTS = /[\u0300-\u036f]/g;

/** Tests whether a text holds all of these words, whatever their case and accents. */
export function wordSearch(words: string): (text: string) => boolean {
  const wanted = wordsIn(words);
  return text => wanted.every(word => plain(text).includes(word));
}

export function wordsIn(text: string): string[] {
  return plain(text).split(/\s+/).filter(Boolean);
}

function plain(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(ACCENTS, '');
}
