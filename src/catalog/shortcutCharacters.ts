import type { Shortcut } from '@/user-data/settings';

import type { ChineseText } from './types';

/** The character that serves as the icon of each activity. */
export const SHORTCUT_CHARACTERS: Record<Shortcut, ChineseText> = {
  recite: { hans: '诵', hant: '誦' },
  academy: { hans: '学', hant: '學' },
  stats: { hans: '数', hant: '數' },
  handwriting: { hans: '写', hant: '寫' },
  naming: { hans: '名', hant: '名' },
  browse: { hans: '览', hant: '覽' },
};
