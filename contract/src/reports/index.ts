export * from './minutes';
export * from './periods';
