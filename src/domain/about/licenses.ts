import packedLicenses from '../../assets/content/licenses.json';
import type {LicenseNotice, PackedLicenses} from './types';

/** `npm run generate:licenses` writes the packed file. */
export function listLicenseNotices(): LicenseNotice[] {
  const {paragraphs, notices}: PackedLicenses = packedLicenses;
  return notices.map(({name, license, paragraphIndexes}) => ({
    name,
    license,
    text: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
  }));
}
