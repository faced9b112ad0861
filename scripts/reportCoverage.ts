import type { Entry } from './content/entrySchema';
import { loadContent } from './content/loadContent';

const PREDICATES: Record<string, (entry: Entry) => boolean> = {
  'A recorded origin': ({ originTag }) => originTag !== 'uncertain',
  'An English meaning': ({ englishMeaning }) => englishMeaning !== null,
  'Regional spellings': ({ spellings }) => spellings.length > 0,
  Commanderies: ({ commanderies }) => commanderies.length > 0,
  Halls: ({ halls }) => halls.length > 0,
  'Three or more halls': ({ halls }) => halls.length >= 3,
  Migration: ({ migration }) => migration.length > 0,
  Figures: ({ figures }) => figures.length > 0,
  'A figure after the Ming': ({ figures }) =>
    figures.some(({ era }) => era === 'qing' || era === 'modern'),
  'A map': ({ distribution }) => distribution.length > 0,
  'Modern province shares': ({ distribution }) =>
    distribution.some(
      ({ period, provinceGroups }) =>
        period === 'modern' && provinceGroups.some(({ share }) => share !== null),
    ),
  'A traditional couplet': ({ couplets }) =>
    couplets.some(({ provenance }) => provenance === 'traditional'),
  'Only a general couplet': ({ couplets }) =>
    couplets.every(({ provenance }) => provenance === 'general'),
};

const { entries } = loadContent('content');

for (const [name, predicate] of Object.entries(PREDICATES)) {
  const ranks = entries.filter(predicate).map(({ popRank }) => popRank ?? Infinity);
  const counts = [100, 400, Infinity].map(
    (maxRank) => ranks.filter((rank) => rank <= maxRank).length,
  );
  console.log(`| ${name} | ${counts.join(' | ')} |`);
}
