export const SESSION_KEY = ['session'];
export const USERS_KEY = ['users'];
export const REPEATS_KEY = ['repeats'];
