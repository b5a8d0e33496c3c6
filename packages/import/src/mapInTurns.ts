const ITEMS_PER_TURN = 1000;

/** Maps a long list without freezing the screen. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
  onProgress: (share: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    const done = results.length;
    if (done > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    results.push(...items.slice(done, done + ITEMS_PER_TURN).map(convert));
    onProgress(results.length / items.length);
  }
  return results;
}
