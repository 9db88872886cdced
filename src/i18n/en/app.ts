export default {
  tabs: {Cry: 'Cry', Diary: 'Diary', Sleep: 'Sleep', Sounds: 'Sounds', More: 'More'},
  failure: {
    unreadable: {
      title: "We couldn't open your diary",
      body: 'Nothing has been changed or deleted. Try again, or restart your phone if it keeps happening.',
    },
    slow: {
      title: 'This is taking longer than usual',
      body: "We're still opening your diary. Nothing has been changed or deleted.",
    },
    newerFormat: {
      title: 'Please update Hushlet',
      body: 'Your diary was saved by a newer version. It is safe, and will open after the update.',
    },
    crash: {
      title: 'Something went wrong',
      body: 'Everything you saved is still here. Try again to carry on.',
    },
  },
  writeError: {
    title: "Hushlet can't save right now",
    body: 'Free up some storage, then retry.',
  },
} as const;
