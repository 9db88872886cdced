import {render, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import MarkdownText from './MarkdownText';

test('gives a heading the heading role', async () => {
  await render(<MarkdownText markdown="## Naps" />);

  expect(screen.getByRole('heading', {name: 'Naps'})).toBeOnTheScreen();
});

test('numbers an ordered list from its first number', async () => {
  await render(<MarkdownText markdown={'3. Feed\n4. Burp'} />);

  expect(screen.root).toHaveTextContent('3.Feed4.Burp');
});

test.each([
  ['a table', '| Age | Naps |\n| - | - |\n| 3 | **4** |', 'AgeNaps34'],
  ['a code block', '```\n90 ml\n```', '90 ml'],
  ['HTML', '<b>Rest</b>', '<b>Rest</b>'],
  ['punctuation', "Don't wait if < 36 & cold", "Don't wait if < 36 & cold"],
  [
    'approximate amounts',
    'Offer ~90 ml or ~120 ml, 6~8 times',
    'Offer ~90 ml or ~120 ml, 6~8 times',
  ],
])('shows the text of %s', async (_name, markdown, expectedText) => {
  await render(<MarkdownText markdown={markdown} />);

  expect(screen.root).toHaveTextContent(expectedText);
});

test.each([
  '![Chart](https://example.com/a.png)',
  '![Chart](https://example.com/a.svg)',
  '[![Chart](https://example.com/a.png)](https://example.com)',
])('shows only the alternative text of %s', async markdown => {
  await render(<MarkdownText markdown={markdown} />);

  expect(screen.getByText('Chart')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
});

test.each([
  ['[Open](https://example.com)', 'Open'],
  ['https://example.com', 'https://example.com'],
])('does not open the link %s', async (markdown, text) => {
  await render(<MarkdownText markdown={markdown} />);

  await userEvent.press(screen.getByText(text));

  expect(Linking.openURL).not.toHaveBeenCalled();
});
