import {copyFile, pickFile, stat, type StatResultT} from '@dr.pogodin/react-native-fs';
import {createMemoryFiles} from '../../../dev/services/createMemoryFiles';
import {createFilePicker} from './createFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  pickFile: jest.fn(),
  stat: jest.fn(),
}));

function setUpPicker(pickedUris = ['bookmark://Ym9vaw==']) {
  const files = createMemoryFiles();
  jest.mocked(pickFile).mockResolvedValue(pickedUris);
  jest.mocked(stat).mockResolvedValue({size: 3} as StatResultT);
  jest.mocked(copyFile).mockImplementation(async (_uri, path) => {
    if (files.contentsByPath.has(path)) {
      throw new Error('An item with the same name already exists');
    }
    await files.writeBytes(path, Uint8Array.of(1, 2, 3));
  });
  return {files, filePicker: createFilePicker(files)};
}

test('reads a file behind an iOS bookmark', async () => {
  const {filePicker} = setUpPicker();

  await expect(filePicker.pickFile(3)).resolves.toEqual(Uint8Array.of(1, 2, 3));
});

test('replaces a copy that an interrupted pick left behind', async () => {
  const {files, filePicker} = setUpPicker();
  await files.writeText('/temporary/picked-file', 'stale');

  await expect(filePicker.pickFile(3)).resolves.toEqual(Uint8Array.of(1, 2, 3));
});

test('deletes its copy of the file', async () => {
  const {files, filePicker} = setUpPicker();

  await filePicker.pickFile(3);

  expect(files.contentsByPath.size).toBe(0);
});

test('resolves to null on cancellation', async () => {
  const {filePicker} = setUpPicker([]);

  await expect(filePicker.pickFile(3)).resolves.toBeNull();
});

test('refuses an oversized file without reading it', async () => {
  const {files, filePicker} = setUpPicker();
  const readBytes = jest.spyOn(files, 'readBytes');

  await expect(filePicker.pickFile(2)).rejects.toMatchObject({code: 'tooLarge'});
  expect(readBytes).not.toHaveBeenCalled();
});
