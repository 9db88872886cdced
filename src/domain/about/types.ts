/** `text` is empty for a package that ships no licence file. */
export type LicenseNotice = {name: string; license: string; text: string};

/** Notices with each distinct paragraph stored once, because most differ only in the copyright line. */
export type PackedLicenses = {
  paragraphs: string[];
  notices: {name: string; license: string; paragraphIndexes: number[]}[];
};
