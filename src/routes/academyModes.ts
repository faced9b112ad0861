export const ACADEMY_MODES = ['recognition', 'pinyin', 'flashcard', 'chain', 'origin'] as const;
export type AcademyMode = (typeof ACADEMY_MODES)[number];
