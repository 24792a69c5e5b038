export const paywall = {
  title: 'Get more with Pro',
  benefits: {
    weekly: {
      title: 'Weekly insights',
      description: 'What went with your mood last week',
    },
    coaching: {
      title: 'Daily coaching',
      description: 'One small tip from your last 7 days',
    },
    habits: {
      title: 'Unlimited habits',
      description: 'The free plan includes {{habitLimit}}',
    },
    report: {
      title: 'Monthly PDF report',
      description: 'To keep, print or share',
    },
    ads: {
      title: 'No ads',
      description: 'Just you and your day',
    },
  },
  planLabel: 'Plan',
  plans: {
    yearly: {
      name: 'Yearly',
      price: '{{price}} per year',
    },
    monthly: {
      name: 'Monthly',
      price: '{{price}} per month',
    },
  },
  saving: 'Save {{percent}}',
  priceAfterTrial: '{{dayCount}} days free, then {{price}}.',
  priceWithoutTrial: '{{price}}, starting today.',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  renewalTerms:
    'Payment is charged to your store account when you subscribe, or when a free trial ends. The subscription renews automatically unless you cancel at least 24 hours before the trial or the current period ends. You can cancel anytime in your store account.',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  linkFailed: 'That page couldn’t be opened.',
  unreachableTitle: 'The store can’t be reached',
  unreachableMessage: 'Check that you’re online and signed in to the store.',
  purchase: {
    unlocked: 'Welcome to Pro. Everything is unlocked.',
    pending:
      'Your purchase is awaiting payment or approval. Pro unlocks as soon as it goes through.',
    cancelled: 'Purchase canceled. You weren’t charged.',
    refused:
      'The purchase didn’t go through. Check your connection and payment method, then try again.',
    unconfirmed:
      'Your purchase went through, but Pro couldn’t be turned on yet. Tap “Restore purchases” in a moment.',
  },
  restore: {
    label: 'Restore purchases',
    restored: 'Your subscription was restored.',
    notFound: 'This store account has no active subscription.',
    failed: 'Purchases couldn’t be restored. Check your connection and try again.',
  },
  sectionTitle: 'Subscription',
  status: {
    free: {
      title: 'Free plan',
      description: 'Mood, journal and up to {{habitLimit}} habits',
    },
    trial: {
      title: 'Pro trial',
      description: 'Free until {{date}}',
    },
    pro: {
      title: 'Pro is active',
      description: 'Thank you for your support',
    },
    unconfirmed: {
      title: 'Pro is paused',
      description: 'Go online so the store can confirm your renewal',
    },
  },
  upgrade: 'Upgrade to Pro',
  manage: 'Manage subscription',
};
