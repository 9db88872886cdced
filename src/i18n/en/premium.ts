export default {
  title: 'Hushlet Premium',
  benefits: {
    cryChecks: 'Unlimited cry checks',
    sounds: 'Every sound and all 28 lullabies',
    content: 'All 16 milestones and every article',
    assistant: 'An assistant that knows your week',
  },
  cryLimit: 'Your {{count}} free cry checks are back tomorrow.',
  worried: 'Worried?',
  plans: {
    label: 'Plans',
    loading: 'Loading prices',
    weekly: {name: 'Weekly', period: 'per week', price: '{{price}} a week'},
    yearly: {name: 'Yearly', period: 'per year', price: '{{price}} a year'},
    trial_one: 'First day free',
    trial_other: 'First {{count}} days free',
    weeklyEquivalent: 'About {{price}} a week',
    cancelAnyTime: 'Cancel any time',
  },
  startTrial: 'Start {{count}}-day free trial',
  subscribe: 'Subscribe for {{price}}',
  purchasing: 'Waiting for the store',
  renewalTerms:
    '{{price}}. Renews automatically unless you cancel in your store account at least 24 hours before the period ends.',
  trialTerms:
    'Free for {{duration}}, then {{price}}. Renews automatically unless you cancel in your store account at least 24 hours before the trial or period ends.',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  restore: 'Restore purchases',
  restoring: 'Restoring',
  terms: 'Terms',
  privacy: 'Privacy',
  notices: {
    unreachable: {
      title: "We can't reach the store",
      body: "You haven't been charged. Check your connection and try again.",
    },
    pending: {
      title: 'Your payment is pending',
      body: 'Premium turns on by itself once the store confirms it.',
    },
    purchaseFailed: {
      title: "The purchase didn't go through",
      body: 'Check your connection and payment method, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      body: 'This store account has no active plan. Sign in with the one you subscribed with.',
    },
    restoreFailed: {
      title: "We couldn't restore your purchases",
      body: 'Check your connection and store sign-in, then try again.',
    },
  },
  active: {
    title: 'Premium is on',
    thanks: 'Thank you for supporting Hushlet',
    plan: 'Plan',
    periodEnds: 'Current period ends',
    trialEnds: 'Free trial ends',
    manage: 'Manage subscription',
    manageError: "We couldn't open the store. Look under Subscriptions in your store account.",
  },
  card: {
    summary: 'Unlimited checks and more',
    tryFree: 'Try {{duration}} free',
    seePlans: 'See plans',
    seeSubscription: 'Your subscription',
  },
} as const;
