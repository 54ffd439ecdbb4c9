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

/** An upper estimate of the advance width in IBM Plex Sans and the system sans-serif fonts, in em. */
function estimateCharacterWidth(character: string): number {
  if ('ijlI.,:;’|! '.includes(character)) return 0.3;
  if ('frt-/()·″'.includes(character)) return 0.42;
  if ('mwMW@%…'.includes(character)) return 0.95;
  if (character >= 'a' && character <= 'z') return 0.58;
  if (character >= '0' && character <= '9') return 0.61;
  // Latin, Greek and Cyrillic end at U+052F. Other scripts and emoji can be wider than one em.
  return character <= '\u052f' || '−–'.includes(character) ? 0.74 : 1.2;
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
