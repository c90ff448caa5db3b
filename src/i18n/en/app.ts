export const app = {
  name: 'Jukepin',
  tabs: {Discover: 'Discover', Live: 'Live', Profile: 'Profile'},
  crashTitle: 'The record skipped',
  crashMessage:
    'Jukepin ran into a problem. Your credits and queued tracks are safe.',
  restart: 'Restart Jukepin',
} as const;
