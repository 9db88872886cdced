import {prepareQuestion} from './question';

test.each([
  ['Mila', 'Is Mila sleeping enough?', 'Is my baby sleeping enough?'],
  ['Mila', 'MILA cries when mila wakes', 'My baby cries when my baby wakes'],
  ['Mila', "Are Mila's naps short?", "Are my baby's naps short?"],
  ['Mila', 'Are Milas naps short?', "Are my baby's naps short?"],
  ['Mila', 'Is my baby Mila tired?', 'Is my baby tired?'],
  ['Mila', 'Is ❤️Mila tired?', 'Is ❤️my baby tired?'],
  ['Zoë', 'Is Zoe tired?', 'Is my baby tired?'],
  ['Chloe', 'Is Chloé tired?', 'Is my baby tired?'],
  ['Mary-Jane', 'Is Mary Jane tired?', 'Is my baby tired?'],
  ['Mary Jane', 'Is Jane tired?', 'Is my baby tired?'],
  ["D'Arcy", 'Is D’Arcy tired?', 'Is my baby tired?'],
  ['Leo (twin A) 🦁', 'Is Leo a tired twin?', 'Is my baby a tired twin?'],
  ['Baby Smith', 'Is the baby tired, Smith?', 'Is the baby tired, my baby?'],
  ['Мила', 'Is мила tired?', 'Is my baby tired?'],
  ['小明', '为什么小明哭', '为什么my baby哭'],
])('replaces the name %s in "%s"', (name, draft, expected) => {
  expect(prepareQuestion(draft, [{name}])).toBe(expected);
});

test.each([
  ['Mila', 'Is this similar to a café nap?'],
  ['Al', 'Is it always normal?'],
  ['.*', 'Is she tired?'],
  [null, 'Is she tired?'],
])('with the name %s, leaves "%s" unchanged', (name, draft) => {
  expect(prepareQuestion(draft, [{name}])).toBe(draft);
});

test('replaces the name of every profile', () => {
  const question = prepareQuestion('Does Mila wake Noah?', [{name: 'Mila'}, {name: 'Noah'}]);

  expect(question).toBe('Does my baby wake my baby?');
});

test('trims the draft', () => {
  expect(prepareQuestion('  Why?\n', [])).toBe('Why?');
});
