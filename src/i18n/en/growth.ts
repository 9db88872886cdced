export default {
  title: 'Growth',
  latest: 'Latest weight · {{day}}',
  percentile: 'Percentile',
  belowRange: 'Below 1st',
  aboveRange: 'Above 99th',
  change: 'Since {{day}}',
  chart: {
    title: 'Weight for age',
    legend: '{{unit}}',
    legend_f: '{{unit}} · WHO, girls',
    legend_m: '{{unit}} · WHO, boys',
    birth: 'Birth',
    dueDate: 'Due',
    month: '{{month}} mo',
    description_one: 'Weight chart with one weight: {{last}}',
    description_other: 'Weight chart with {{count}} weights, from {{first}} to {{last}}',
  },
  correctedAge: 'Plotted by corrected age.',
  setSex: 'Add the sex to see percentile curves',
  advice:
    'The trend matters more than a single number.\nAsk your doctor if you have questions about growth.',
  credit: 'Curves: WHO Child Growth Standards (2006).',
  add: 'Add weight',
  empty: {
    title: 'No weights yet',
    body: 'Add a weight from a check-up or your own scales to see how {{name}} is growing.',
  },
} as const;
