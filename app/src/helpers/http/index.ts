export * from './ApiClient';
export * from './RequestFailure';
