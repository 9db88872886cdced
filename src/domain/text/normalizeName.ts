/** Spellings of a name that differ only in case or Unicode form give the same result. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}
