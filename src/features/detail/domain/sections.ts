import type { SurnameDetail } from '@/catalog/types';

const OPTIONAL_SECTIONS = ['clanNames', 'migration', 'figures', 'distribution'] as const;
const SECTIONS = ['origins', ...OPTIONAL_SECTIONS, 'couplets', 'sources'] as const;

export type SectionName = (typeof SECTIONS)[number];
type OptionalSectionName = (typeof OPTIONAL_SECTIONS)[number];

export function listSections(detail: SurnameDetail): SectionName[] {
  return SECTIONS.filter((name) => detail[name].length > 0);
}

export function listMissingSections(detail: SurnameDetail): OptionalSectionName[] {
  return OPTIONAL_SECTIONS.filter((name) => detail[name].length === 0);
}
