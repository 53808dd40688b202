export const subscription = {
  title: 'Bowlwise Pro',
  tagline: 'Scanning is free, and stays free.',
  proTitle: 'You have Pro',
  proMessage: 'Thank you! All of this is yours.',
  reasons: {
    petLimit: 'More than two pets need Pro.',
    household: 'Inviting people needs Pro.',
    aiHelp: 'AI help is part of Pro.',
  },
  householdPlan: 'Shared pets follow the plan of your household’s creator. Your own Pro doesn’t unlock them.',
  features: {
    pets: { title: 'Unlimited pets', message: 'The free plan holds two' },
    household: { title: 'Shared household', message: 'Up to four people, each on their phone' },
    aiHelp: { title: 'AI help', message: 'Turns vet reports into allergy lists' },
  },
  offers: {
    yearly: {
      title: 'Yearly',
      schedule: 'Billed once a year',
      trialSchedule: '{{trial}}, then once a year',
      price: '{{price}} a year',
    },
    monthly: {
      title: 'Monthly',
      schedule: 'Billed every month',
      trialSchedule: '{{trial}}, then every month',
      price: '{{price}} a month',
    },
  },
  trial: {
    day_one: '{{count}} day free',
    day_other: '{{count}} days free',
    month_one: '{{count}} month free',
    month_other: '{{count}} months free',
  },
  terms: '{{price}}. Renews until you cancel.',
  trialTerms: 'Then {{price}}. Renews until you cancel.',
  loadingOffers: 'Getting prices',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  links: { restore: 'Restore purchases', terms: 'Terms', privacy: 'Privacy' },
  activated: 'Bowlwise Pro is active',
  outcomes: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    pending: {
      title: 'Waiting for the payment',
      message: 'Pro starts by itself once your store approves it. You can close this screen.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your connection and your store’s payment method, then try again.',
    },
    storeUnreachable: {
      title: 'Your store can’t be reached',
      message: 'Check your connection and that you’re signed in to the store, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This phone’s store account has no active Bowlwise subscription.',
    },
    expired: {
      title: 'That subscription isn’t active',
      message: 'Check its payment in your store, or subscribe again.',
    },
    notFound: {
      title: 'Your store didn’t confirm this purchase',
      message: 'If you were charged, wait a few minutes and tap Restore purchases.',
    },
    inUse: {
      title: 'This subscription belongs to another account',
      message: 'Sign in to Bowlwise with the email address you used when you bought it.',
    },
    rateLimited: { title: 'That was a lot of tries', message: 'Your purchase is safe. Please try again in an hour.' },
    undelivered: {
      title: 'Your purchase is safe',
      message: 'We can’t confirm it just now, and will try again when you next open Bowlwise. You won’t pay twice.',
    },
  },
  section: 'Subscription',
  freePlan: 'Free plan',
  freeStatus: 'See what Pro adds',
  activeStatus: 'Active',
  periodStatus: 'Active · this period ends {{date}}',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
};
