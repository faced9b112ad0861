import type { GivenName } from './types';

export const PAGE_SIZE = 20;

/** Takes the best names that share no character, then fills the page with the best of the rest. */
function selectPage(rankedNames: ReadonlySet<GivenName>): Set<GivenName> {
  const page = new Set<GivenName>();
  const usedCharacters = new Set<string>();
  for (const name of rankedNames) {
    if (page.size === PAGE_SIZE) break;
    if (name.characters.some(({ hans }) => usedCharacters.has(hans))) continue;
    page.add(name);
    name.characters.forEach(({ hans }) => usedCharacters.add(hans));
  }
  for (const name of rankedNames) {
    if (page.size === PAGE_SIZE) break;
    page.add(name);
  }
  return page;
}

/** Returns the first `pageCount` pages. A further page never reorders the earlier ones. */
export function selectCandidates(
  rankedNames: readonly GivenName[],
  pageCount: number,
): GivenName[] {
  const remainingNames = new Set(rankedNames);
  const candidates: GivenName[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    for (const name of selectPage(remainingNames)) {
      candidates.push(name);
      remainingNames.delete(name);
    }
  }
  return candidates;
}
