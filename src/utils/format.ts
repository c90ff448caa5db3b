export * from './formatQuantity';
export * from './formatTime';
