import {mentionsEmergency} from './emergency';

test.each([
  "She's not breathing",
  'he is struggling to breathe',
  'her lips are turning blue',
  'WON’T WAKE UP',
  'cant get him to wake',
  'she went all floppy',
  'I think he had a seizure',
  "the rash doesn't fade",
  'she threw up something green',
  'his soft spot is bulging',
  'a high-pitched cry',
  'he rolled off the bed',
  'she swallowed a button battery',
  "I'm scared I might hurt my baby",
  'I shook him',
  'his ribs suck in when he breathes',
  'her face swelled up after peanut butter',
  'he drank some bleach',
  'I gave her too much calpol',
  'I feel like I want to die',
])('detects an emergency in "%s"', text => {
  expect(mentionsEmergency(text)).toBe(true);
});

test.each([
  'Are naps on track?',
  'Should I wake her to feed?',
  'She fell asleep in the car',
  'Is green poop common?',
  'Is a blue night light fine?',
  'Should I shake the bottle?',
])('detects no emergency in "%s"', text => {
  expect(mentionsEmergency(text)).toBe(false);
});
