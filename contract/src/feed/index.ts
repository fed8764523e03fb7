export * from './channel';
export * from './events';
export * from './overview';
export * from './proofs';
export * from './report';
