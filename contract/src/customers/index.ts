export * from './areas';
export * from './changes';
export * from './history';
export * from './import';
export * from './overview';
export * from './records';
export * from './requests';
export * from './search';
