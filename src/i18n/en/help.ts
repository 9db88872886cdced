export default {
  title: 'When to get help',
} as const;
