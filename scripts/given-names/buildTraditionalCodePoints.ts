import type { NameContent } from './loadNameContent';
import type { Localizer } from '../content/createLocalizer';

const FIRST_HAN_CODE_POINT = 0x4e00;
const LAST_HAN_CODE_POINT = 0x9fff;
/** In a given name, these are the same in both scripts: 郁 does not become 鬱. */
const UNCONVERTED_CHARACTERS = '于余范郁朴台斗干后咸征游筑涂';

/** Maps each simplified character that has another traditional form to that form. */
export function buildTraditionalCodePoints(
  { characters }: NameContent,
  localizer: Localizer,
): Record<number, number> {
  const codePoints: Record<number, number> = {};
  for (let codePoint = FIRST_HAN_CODE_POINT; codePoint <= LAST_HAN_CODE_POINT; codePoint += 1) {
    const hans = String.fromCodePoint(codePoint);
    const character = characters[hans];
    const hant = character ? (character.traditional ?? hans) : localizer.localizeChinese(hans).hant;
    if (hant !== hans && !UNCONVERTED_CHARACTERS.includes(hans)) {
      codePoints[codePoint] = hant.codePointAt(0)!;
    }
  }
  return codePoints;
}
