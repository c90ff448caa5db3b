export const errors = {
  loadFailedTitle: 'Couldn’t load this',
  timeout: 'That took too long. Try again.',
  network: 'We can’t reach Jukepin. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
  /** Keyed by the `code` of the API's error body. */
  codes: {
    already_queued: 'Your track is already queued.',
    insufficient_credits: 'You’re out of credits.',
    not_checked_in: 'You’re no longer checked in at this venue.',
    price_changed: 'The venue changed its price.',
    rate_limited: 'Too many tries. Wait a moment and try again.',
    track_unavailable: 'This track is no longer available.',
    venue_offline: 'This venue is offline.',
  },
} as const;
