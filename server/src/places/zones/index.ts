export * from './historicalZone';
export * from './localTime';
