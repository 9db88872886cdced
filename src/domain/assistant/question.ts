import type {BabyProfile} from '../babies/types';

/** The server's limit for `question`. */
export const MAX_QUESTION_LENGTH = 2000;

/** Parts of names such as "Baby Smith" or "Twin A" that identify nobody. */
const GENERIC_NAME_PART = /^([a-z]|baby|boy|girl|twin|little|one|the|my|our)$/i;

/** Cased letters and accents only, because scripts such as Chinese put no space around a name. */
const WORD_CHARACTER = '[\\p{Ll}\\p{Lu}\\u0300-\\u036f]';

/** Returns a pattern that matches decomposed `namePart` with or without accents and apostrophes. */
function buildPartPattern(namePart: string): string {
  return Array.from(namePart, letter => `${letter}\\p{M}*`).join("['’]?");
}

function splitName(name: string): string[] {
  return name
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .split(/\P{L}+/u)
    .filter(part => part !== '' && !GENERIC_NAME_PART.test(part));
}

function replaceNames(text: string, names: string[]): string {
  const nameParts = [...new Set(names.flatMap(splitName))];
  if (nameParts.length === 0) {
    return text;
  }
  const part = `(?:${nameParts.map(buildPartPattern).join('|')})`;
  const fullName = `(?:(?:my|our) )?(?:baby )?${part}(?:[ -]?${part})*`;
  // The group captures the possessive in "Milas nap"; in "Mila's nap" it follows the match.
  const pattern = new RegExp(`(?<!${WORD_CHARACTER})${fullName}(s?)(?!${WORD_CHARACTER})`, 'giu');
  return text
    .normalize('NFD')
    .replace(pattern, (_match, possessive: string, offset: number) => {
      const subject = offset === 0 ? 'My baby' : 'my baby';
      return possessive ? `${subject}'s` : subject;
    })
    .normalize('NFC');
}

/** Returns `draft` as it is sent: trimmed, with every profile name replaced by "my baby". */
export function prepareQuestion(draft: string, babies: Pick<BabyProfile, 'name'>[]): string {
  const names = babies.flatMap(({name}) => name ?? []);
  return replaceNames(draft.trim(), names);
}
