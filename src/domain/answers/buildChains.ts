/** Appends each of `items`, in order, to the first chain whose last item it follows, or starts a new chain. */
export function buildChains<Item>(
  items: readonly Item[],
  isSuccessor: (item: Item, chain: readonly Item[]) => boolean,
): Item[][] {
  const chains: Item[][] = [];
  for (const item of items) {
    const chain = chains.find((candidate) => isSuccessor(item, candidate));
    if (chain) {
      chain.push(item);
    } else {
      chains.push([item]);
    }
  }
  return chains;
}
