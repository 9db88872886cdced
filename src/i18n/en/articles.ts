export default {
  title: 'Articles',
  filter: 'Topic',
  topics: {all: 'All', sleep: 'Sleep', colic: 'Colic', feeding: 'Feeding', crying: 'Crying'},
  readingTime: '{{minutes}} min read',
  lockedLabel: '{{title}}, {{readingTime}}, locked',
  lockedTitle: 'This article is part of Premium',
  unlock: 'Unlock with Premium',
  sources: 'Sources',
  disclaimer:
    'General information, not reviewed by a clinician. If you are worried about your baby, call your doctor.',
  diary: {title: 'Diary', hide: 'Hide the diary', show: 'Show the diary'},
  actions: {
    cry: 'Check a cry',
    diary: 'Open the diary',
    sleep: "See {{name}}'s next nap",
    sounds: 'Choose a sound',
    growth: "See {{name}}'s growth",
    help: 'When to get help',
  },
} as const;
