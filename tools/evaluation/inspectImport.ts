import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {DATE_ORDERS} from '../../src/domain/transfer/cells/times';
import {assertByteCount} from '../../src/domain/transfer/errors';
import {previewImport} from '../../src/domain/transfer/import/previewImport';
import {listOpenQuestions} from '../../src/domain/transfer/import/questions';
import {
  MAX_IMPORT_BYTE_COUNT,
  readImportSource,
} from '../../src/domain/transfer/import/readImportSource';
import type {NamedFile} from '../../src/domain/transfer/zip';

const USAGE = `Usage: npm run --silent inspect:import -- [--date-order ${DATE_ORDERS.join('|')}] [--baby NAME] [--entries] FILE...`;

function readFile(argument: string): NamedFile {
  // npm runs scripts in the project root, and INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  assertByteCount(statSync(filePath).size, MAX_IMPORT_BYTE_COUNT);
  return {name: path.basename(filePath), bytes: readFileSync(filePath)};
}

/** Prints the preview of one import of all the files into an empty diary. */
async function inspectImport(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'date-order': {type: 'string'}, baby: {type: 'string'}, entries: {type: 'boolean'}},
  });
  const dateOrder = DATE_ORDERS.find(order => order === values['date-order']);
  if (positionals.length === 0 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }

  const answers = {dateOrder, babyName: values.baby};
  const source = await readImportSource(positionals.map(readFile));
  const preview = await previewImport(source, {
    babyId: 'baby',
    existingEntries: [],
    answers,
    now: new Date(),
  });
  const report = {
    format: preview.formats.join(', '),
    entryCounts: preview.entryCounts,
    skippedRows: preview.skippedRows,
    unrecognizedFileNames: preview.unrecognizedFileNames,
    questions: listOpenQuestions(source, answers),
    entries: values.entries ? preview.entries : undefined,
  };
  console.log(JSON.stringify(report, null, 2));
}

inspectImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
