import { removeToneMarks } from '@/catalog/pinyin';
import type { Surname } from '@/catalog/types';
import type { ImageSize } from '@/platform/ImageExportServices';

export const CARD_STYLES = [
  'paper',
  'rubbing',
  'couplet',
  'landscape',
  'porcelain',
  'book',
  'copybook',
  'poster',
] as const;
export type CardStyle = (typeof CARD_STYLES)[number];

export const CARD_RATIOS = ['1:1', '4:5', '9:16', '16:9'] as const;
export type CardRatio = (typeof CARD_RATIOS)[number];

export const CARD_SIZES: Record<CardRatio, ImageSize> = {
  '1:1': { width: 1080, height: 1080 },
  '4:5': { width: 1080, height: 1350 },
  '9:16': { width: 1080, height: 1920 },
  '16:9': { width: 1920, height: 1080 },
};

/** Returns an ASCII name, which each share target accepts: `xingyuan-chen-paper-4x5.png`. */
export function formatFileName(surname: Surname, cardStyle: CardStyle, ratio: CardRatio): string {
  const reading = removeToneMarks(surname.pinyin).replace(/ü/g, 'v').replace(/ /g, '');
  return `xingyuan-${reading}-${cardStyle}-${ratio.replace(':', 'x')}.png`;
}
