import {rejectRow} from '../errors';

/** Reduces a column name, unit or enumerated value to lower-case letters. */
export function normalizeKeyword(text: string): string {
  const keyword = text.toLowerCase();
  return /[^a-z]/.test(keyword)
    ? keyword
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^a-z]/g, '')
    : keyword;
}

export function parseKeyword<Keyword extends string>(
  text: string,
  keywords: readonly Keyword[],
): Keyword {
  const normalizedText = normalizeKeyword(text);
  return keywords.find(keyword => keyword === normalizedText) ?? rejectRow('unreadableValue', text);
}
