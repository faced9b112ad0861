/**
 * True when `nextText` is `text` without one range. Length alone does not tell, because an input
 * method replaces pinyin with fewer characters.
 */
export function isDeletion(text: string, nextText: string): boolean {
  if (nextText.length >= text.length) return false;
  let prefixLength = 0;
  while (text[prefixLength] === nextText[prefixLength]) prefixLength += 1;
  return text.endsWith(nextText.slice(prefixLength));
}
