/** Returns a uniform number in [0, 1). */
export type Random = () => number;

/** Samples without replacement. The default `count` returns every item, in random order. */
export function sampleItems<Item>(
  items: readonly Item[],
  random: Random,
  count = items.length,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0)
    sample.push(...remainingItems.splice(Math.floor(random() * remainingItems.length), 1));
  return sample;
}
