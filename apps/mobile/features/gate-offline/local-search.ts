/** Removes case, accents, spaces and separators, so that `b-12` matches `B12`. */
function buildSearchKey(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f\s./-]/g, "")
    .toLowerCase();
}

/** Returns the items for which any of `getTexts` contains `search`. */
export function filterBySearch<Item>(
  items: Item[],
  search: string,
  getTexts: (item: Item) => (string | null)[],
): Item[] {
  const searchKey = buildSearchKey(search);
  if (searchKey === "") return items;
  return items.filter((item) =>
    getTexts(item).some((text) => buildSearchKey(text ?? "").includes(searchKey)),
  );
}
