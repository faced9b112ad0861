import type { ImageSize } from '@/platform/ImageExportServices';

const CSS_URL_PATTERN = /url\("(.+?)"\)/;

function listElements(root: HTMLElement): HTMLElement[] {
  return [root, ...Array.from(root.querySelectorAll<HTMLElement>('*'))];
}

function cloneWithInlineStyles(root: HTMLElement): HTMLElement {
  const rootClone = root.cloneNode(true) as HTMLElement;
  const clones = listElements(rootClone);
  listElements(root).forEach((element, index) => {
    const style = getComputedStyle(element);
    clones[index]!.style.cssText = Array.from(
      style,
      (property) => `${property}:${style.getPropertyValue(property)}`,
    ).join(';');
  });
  return rootClone;
}

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns the `@font-face` rules that `root` uses, with data URLs: an SVG image loads no files. */
async function embedFontFaces(root: HTMLElement): Promise<string> {
  const fontFamilies = listElements(root).map((element) => getComputedStyle(element).fontFamily);
  const embeddedRules = Array.from(document.styleSheets)
    .flatMap((styleSheet) => Array.from(styleSheet.cssRules))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .filter((rule) => fontFamilies.includes(rule.style.getPropertyValue('font-family')))
    .map(async ({ cssText }) => {
      const fontUrl = CSS_URL_PATTERN.exec(cssText)![1]!;
      return cssText.replace(fontUrl, await fetchDataUrl(fontUrl));
    });
  return (await Promise.all(embeddedRules)).join('');
}

/** Returns a PNG data URL. The browser paints `element` itself, so text matches the screen. */
export async function rasterizeElement(
  element: HTMLElement,
  { width, height }: ImageSize,
): Promise<string> {
  const bounds = element.getBoundingClientRect();
  const markup = new XMLSerializer().serializeToString(cloneWithInlineStyles(element));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${Math.round(bounds.width)} ${Math.round(bounds.height)}" preserveAspectRatio="none">
    <style>${await embedFontFaces(element)}</style>
    <foreignObject width="100%" height="100%">${markup}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return canvas.toDataURL('image/png');
}
