import type {LicenseNotice, PackedLicenses} from '../../src/domain/about/types';

/** Drops ruled lines and joins hard-wrapped ones, so paragraphs compare equal and reflow on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=*_]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

export function packLicenses(notices: LicenseNotice[]): PackedLicenses {
  const paragraphs = [...new Set(notices.flatMap(({text}) => splitParagraphs(text)))];
  const packedNotices = notices.map(({name, license, text}) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  // Several installed versions of one package usually have the same notice.
  const noticesByContent = new Map(packedNotices.map(notice => [JSON.stringify(notice), notice]));
  return {paragraphs, notices: [...noticesByContent.values()]};
}
