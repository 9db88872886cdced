// Usage: npm run generate:licenses
// Writes the data of the Open-source licences screen. Run it after changing a dependency.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import {collectNotices, projectRoot} from './collectNotices';
import {packLicenses} from './packLicenses';

const OUTPUT_PATH = path.join(projectRoot, 'src/assets/content/licenses.json');

async function generateLicenses(): Promise<void> {
  const licenses = packLicenses(collectNotices());
  const prettierOptions = {...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH};
  const json = await format(JSON.stringify(licenses), prettierOptions);
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${licenses.notices.length} notices (${Buffer.byteLength(json)} bytes)`);
}

generateLicenses();
