/** Any state but `synced` shows as "Not synced". */
export type SyncState = 'synced' | 'pending' | 'failed';
