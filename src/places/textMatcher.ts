import { max, sort } from 'd3-array';

import { getMatchQuality, matchesEveryWord, toQueryKeys, toSearchKey } from './searchText';

/**
 * Returns a search over a short list, such as buoys by name and id. Every typed word must start a
 * word of the item's texts; exact and leading matches come first, and ties keep the list's order.
 * Create it once per list, since it normalises every text.
 */
export function createTextMatcher<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): (query: string) => Item[] {
  const entries = items.map((item) => {
    const keys = getTexts(item).map(toSearchKey);
    return { item, keys, joinedKeys: keys.join(' ') };
  });

  return (query) => {
    const queryKeys = toQueryKeys(query);
    const matches = entries.filter(({ joinedKeys }) =>
      queryKeys.some((queryKey) => matchesEveryWord(joinedKeys, queryKey)),
    );
    const getBestQuality = (keys: string[]) =>
      max(keys, (key) => max(queryKeys, (queryKey) => getMatchQuality(key, queryKey))) ?? 0;
    return sort(matches, ({ keys }) => -getBestQuality(keys)).map(({ item }) => item);
  };
}
