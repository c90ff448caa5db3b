export const credits = {
  title: 'Buy credits',
  balanceCaption_one: 'credit · one credit queues one track',
  balanceCaption_other: 'credits · one credit queues one track',
  packs: {
    label: 'Credit packs',
    loadFailed: 'Couldn’t load the credit packs',
    bestValue: 'Best value',
    pricePerTrack: '{{price}} a track',
  },
  terms: {
    refund: 'If a track doesn’t play, the credit comes back.',
    expiry: 'Credits never expire and work at every paid venue.',
  },
  actions: {
    buy_one: 'Buy {{count}} credit for {{price}}',
    buy_other: 'Buy {{count}} credits for {{price}}',
    paying: 'Waiting for payment…',
    verifying: 'Adding your credits…',
    retryDelivery: 'Add my credits',
    restore: 'Restore purchases',
    restoring: 'Checking your purchases…',
    done: 'Done',
  },
  success: {
    title_one: '{{count}} credit added',
    title_other: '{{count}} credits added',
  },
  notices: {
    offline: {
      title: 'You’re offline',
      message: 'Reconnect to buy credits.',
    },
    storeUnavailable: {
      title: 'Your app store isn’t available',
      message: 'Check that you’re signed in to it.',
    },
    pendingApproval: {
      title: 'Your payment needs approval',
      message: 'Your credits arrive once it’s approved.',
    },
    undelivered: {
      title: 'Paid, but not added yet',
      message: 'Try again. You won’t be charged twice.',
    },
    undeliveredOffline: {
      title: 'Paid, but not added yet',
      message: 'Your credits arrive once you reconnect.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    failed: {
      title: 'The payment didn’t go through',
      message: 'Check your payment method and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Every credit you’ve bought has been added.',
    },
    restoreFailed: {
      title: 'Couldn’t check your purchases',
      message: 'We got no answer. Try again in a moment.',
    },
  },
  refusals: {
    title: 'No credits were added',
    receipt_already_redeemed: 'Another account already has these credits.',
    receipt_invalid:
      'We couldn’t confirm this purchase. Try Restore purchases later, or ask the store for a refund.',
    receipt_patron_mismatch:
      'Another account made this purchase. Sign in to it to get the credits.',
    receipt_product_unknown:
      'This pack isn’t on sale. Ask the store for a refund.',
    receipt_revoked: 'The store cancelled or refunded this purchase.',
    receipt_sandbox: 'Test purchases don’t add credits to this account.',
  },
} as const;
