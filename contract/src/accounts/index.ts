export * from './authRequests';
export * from './credentialRules';
export * from './records';
export * from './requests';
export * from './subscription';
