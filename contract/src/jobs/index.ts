export * from './records';
export * from './requests';
export * from './schedule';
export * from './taskRules';
export * from './statusRules';
export * from './timeRules';
export type * from './decision';
