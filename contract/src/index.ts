export * from './accounts';
export * from './common';
export * from './customers';
export * from './feed';
export * from './jobs';
export * from './problems';
export * from './reports';
