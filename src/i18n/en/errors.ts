export const errors = {
  timeout: 'That took too long. Try again.',
  network: 'We can’t reach Jukepin. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
  /** Keyed by the `code` of the API's error body. `browse.refusal` has those of POST /queue. */
  codes: {
    not_checked_in: 'You’re no longer checked in at this venue.',
    rate_limited: 'Too many tries. Wait a moment and try again.',
    venue_offline: 'This venue is offline.',
  },
} as const;
