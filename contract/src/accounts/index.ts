export * from './records';
export * from './subscription';
