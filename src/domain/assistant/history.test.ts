import {buildChatMessage} from '../../../test/factories';
import {appendMessage, needsTimestamp} from './history';

const fullHistory = Array.from({length: 60}, () => buildChatMessage());

test('drops the oldest message beyond 60', () => {
  const message = buildChatMessage();

  expect(appendMessage(fullHistory, message)).toEqual([...fullHistory.slice(1), message]);
});

test("keeps another baby's older messages", () => {
  const twinMessage = buildChatMessage({babyId: 'twin'});

  expect(appendMessage([twinMessage, ...fullHistory], buildChatMessage())).toContain(twinMessage);
});

test('moves a message with a known id to the end', () => {
  const [first, second] = fullHistory;

  expect(appendMessage([first, second], first)).toEqual([second, first]);
});

test.each([
  ['2027-01-14T10:29', false],
  ['2027-01-14T10:30', true],
])('after a message at 10:00, one at %s needs a timestamp: %s', (createdAt, expected) => {
  const previousMessage = buildChatMessage({createdAt: '2027-01-14T10:00'});

  expect(needsTimestamp(buildChatMessage({createdAt}), previousMessage)).toBe(expected);
});
