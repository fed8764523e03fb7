export * from './companyTime';
export * from './fieldErrors';
export * from './fields';
export * from './limits';
export * from './pagination';
export * from './position';
