import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 40;

/**
 * Returns `text` as one trimmed line of at most `MAX_NAME_LENGTH` code points, truncated between
 * graphemes so that no emoji is split. The result can be empty.
 */
export function normalizeHostName(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  let name = '';
  for (const grapheme of splitGraphemes(line)) {
    if (Array.from(name + grapheme).length > MAX_NAME_LENGTH) break;
    name += grapheme;
  }
  return name.trimEnd();
}
