import { getDayKey } from '../report/dates';

/** File systems allow 255 bytes. The rest is for the prefix, the date and a receiver's suffix. */
const MAX_TITLE_BYTES = 120;

const PATH_SEPARATORS = /[/\\]/g;
/** Reserved on Windows or in a URI, and the separator of a default title. */
const RESERVED_CHARACTERS = /[<>:"|?*%#·]/g;
/** Control characters, and the invisible ones that can reorder a name and disguise its extension. */
const CONTROL_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Matches one code point. `encodeURIComponent` throws on such a character. */
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncated = '';
  for (const character of Array.from(text)) {
    if (encoder.encode(truncated + character).length > maxByteCount) break;
    if (!LONE_SURROGATE.test(character)) truncated += character;
  }
  return truncated;
}

/**
 * "Truebore Riser A 2027-01-10.pdf", with the local date. The prefix also keeps `title` from making
 * a hidden file or a Windows device name.
 */
export function createFileName(title: string, date: Date, extension: string): string {
  const safeTitle = title
    .replace(PATH_SEPARATORS, '-')
    .replace(/″/g, ' in')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(CONTROL_CHARACTERS, ' ');
  const day = String(getDayKey(date)).replace(/(\d\d)(\d\d)$/, '-$1-$2');
  return `Truebore ${truncateToBytes(safeTitle, MAX_TITLE_BYTES)} ${day}.${extension}`.replace(
    /\s+/g,
    ' ',
  );
}
