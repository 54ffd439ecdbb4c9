/** SvgXml decodes no entities, so 'native' text cannot be escaped as 'html' text is. */
export type SvgTarget = 'native' | 'html';

export interface SvgFont {
  fontFamily: string;
  fontSize: number;
  target: SvgTarget;
}

export interface SvgText {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
}

const ELLIPSIS = '…';

/** Upper estimates of advance widths in IBM Plex Sans and the system sans-serif fonts, in em. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijlI.,:;'’|!\s]/, 0.3],
  [/[frt\-/()·″]/, 0.42],
  [/[mwMW@%…]/, 0.95],
  [/[a-z]/, 0.58],
  [/[0-9]/, 0.61],
  [/[ -\u052f−–]/, 0.74],
];
const FULL_WIDTH = 1.2;

function estimateCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0) * fontSize
  );
}

/** `text`, shortened with an ellipsis if it is wider than `maxWidth`. */
export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let remainingWidth = maxWidth - estimateTextWidth(ELLIPSIS, fontSize);
  let prefix = '';
  for (const character of text) {
    remainingWidth -= estimateTextWidth(character, fontSize);
    if (remainingWidth < 0) break;
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

function escapeText(text: string, target: SvgTarget): string {
  const line = text.replace(/\s+/g, ' ');
  return target === 'native'
    ? line.replace(/</g, '‹').replace(/>/g, '›')
    : line.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function formatCoordinate(value: number): string {
  return String(Number(value.toFixed(1)));
}

export function drawText({ text, x, y, color, anchor, isBold }: SvgText, font: SvgFont): string {
  const attributes = [
    `x="${formatCoordinate(x)}" y="${formatCoordinate(y)}" fill="${color}"`,
    `font-family="${font.fontFamily.replace(/"/g, "'")}" font-size="${font.fontSize}"`,
    ...(anchor ? [`text-anchor="${anchor}"`] : []),
    ...(isBold ? ['font-weight="600"'] : []),
  ];
  return `<text ${attributes.join(' ')}>${escapeText(text, font.target)}</text>`;
}

export function wrapSvg(elements: readonly string[], width: number, height: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}
