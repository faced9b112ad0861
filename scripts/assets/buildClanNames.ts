import { pinyin } from 'pinyin-pro';

import { compareByPopulation } from '@/catalog/compareByPopulation';
import { formatProperNoun } from '@/catalog/pinyin';
import type { ClanName, Surname } from '@/catalog/types';

import type { Localizer } from '../content/createLocalizer';
import type { AuthoredText, Entry } from '../content/entrySchema';
import type { Content } from '../content/loadContent';

/** 颍川堂, 颍川郡 and 颍川 all have the base name 颍川. */
export function getBaseName(name: string): string {
  return name.replace(/[堂郡]$/, '');
}

function addCommanderySuffix(name: string): string {
  return /.[郡国州县府]$/.test(name) ? name : `${name}郡`;
}

/** Returns the halls and then the commanderies of each entry, keyed by entry id. */
export function buildClanNames(
  content: Content,
  surnames: readonly Surname[],
  localizer: Localizer,
): Map<number, ClanName[]> {
  const idsByBaseName = new Map<string, Set<number>>();
  for (const { id } of [...surnames].sort(compareByPopulation)) {
    const { halls, commanderies } = content.entries[id - 1]!;
    for (const baseName of [...halls, ...commanderies].map(({ name }) => getBaseName(name))) {
      idsByBaseName.set(baseName, (idsByBaseName.get(baseName) ?? new Set<number>()).add(id));
    }
  }

  function buildClanName(
    entry: Entry,
    kind: ClanName['kind'],
    name: string,
    note?: AuthoredText,
  ): ClanName {
    const baseName = getBaseName(name);
    const reading = content.clanNameReadings[baseName] ?? pinyin(baseName, { toneSandhi: false });
    const commandery = entry.commanderies.find((other) => getBaseName(other.name) === baseName);
    return {
      kind,
      name: localizer.localizeText({ zh: name, en: formatProperNoun(reading) }, entry),
      note: note ? localizer.localizeText(note, entry) : null,
      isNamedAfterCommandery: commandery !== undefined,
      province: commandery?.province ?? null,
      sharedSurnameIds: [...(idsByBaseName.get(baseName) ?? [])].filter((id) => id !== entry.id),
    };
  }

  return new Map(
    content.entries.map((entry) => [
      entry.id,
      [
        ...entry.halls.map(({ name, note }) => buildClanName(entry, 'hall', name, note)),
        ...entry.commanderies.map(({ name }) =>
          buildClanName(entry, 'commandery', addCommanderySuffix(name)),
        ),
      ],
    ]),
  );
}
