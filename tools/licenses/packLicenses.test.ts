import committedLicenses from '../../src/assets/content/licenses.json';
import {collectNotices} from './collectNotices';
import {packLicenses} from './packLicenses';

test('stores a paragraph once, however its lines are wrapped', () => {
  const packed = packLicenses([
    {name: 'first', license: 'MIT', text: 'Copyright A\n\nPermission is\ngranted.\n'},
    {name: 'second', license: 'MIT', text: 'Copyright B\r\n\r\nPermission\r\nis granted.'},
  ]);

  expect(packed).toEqual({
    paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
    notices: [
      {name: 'first', license: 'MIT', paragraphIndexes: [0, 1]},
      {name: 'second', license: 'MIT', paragraphIndexes: [2, 1]},
    ],
  });
});

test('lists two versions with the same notice once', () => {
  const notice = {name: 'first', license: 'MIT', text: 'Copyright A'};

  expect(packLicenses([notice, notice]).notices).toHaveLength(1);
});

test('the committed file matches the output of npm run generate:licenses', () => {
  expect(committedLicenses).toEqual(packLicenses(collectNotices()));
});
