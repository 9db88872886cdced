import Share from 'react-native-share';
import {createMemoryFiles} from '../../../dev/services/createMemoryFiles';
import {createSharing} from './createSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const csvFile = {fileName: 'diary.csv', mimeType: 'text/csv', content: 'type,start'};

beforeEach(() => {
  jest.mocked(Share.open).mockReset().mockResolvedValue({success: true, message: ''});
});

test('offers a file by its file:// URL and MIME type', async () => {
  await createSharing(createMemoryFiles()).shareFile(csvFile);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///temporary/diary.csv', type: 'text/csv'}),
  );
});

test.each([
  ['text', 'é', [0xc3, 0xa9]],
  ['bytes', Uint8Array.of(0, 255), [0, 255]],
])('keeps shared %s readable after the share sheet closes', async (_kind, content, expected) => {
  const files = createMemoryFiles();

  await createSharing(files).shareFile({...csvFile, content});

  expect([...(await files.readBytes('/temporary/diary.csv'))]).toEqual(expected);
});

test('offers text as a message', async () => {
  await createSharing(createMemoryFiles()).shareText('7 feeds a day');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({message: '7 feeds a day'}));
});

test('resolves to false when the user dismisses the share sheet', async () => {
  jest.mocked(Share.open).mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true, message: ''};
  });

  await expect(createSharing(createMemoryFiles()).shareFile(csvFile)).resolves.toBe(false);
});
