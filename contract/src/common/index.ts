export * from './companyTime';
export * from './csv';
export * from './fieldErrors';
export * from './fields';
export * from './fileName';
export * from './limits';
export * from './pagination';
export * from './position';
