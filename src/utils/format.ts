export * from './formatArtist';
export * from './formatQuantity';
export * from './formatTime';
