import { createApiClient } from '../../server/test/support/apiClient';
import type { createProcedures } from './backend/procedures';

export type Backend = ReturnType<typeof createProcedures>;

/** JSON drops the methods that make a user an API client; this restores them. */
function reviveUser(_key: string, value) {
  return value?.accessToken
    ? {
        ...value,
        ...createApiClient(process.env.E2E_SERVER_URL!, value.accessToken),
      }
    : value;
}

function bindProcedure(name: keyof Backend) {
  return async (...parameters: unknown[]) => {
    const { status, bytes } = await createApiClient(
      process.env.E2E_PROCEDURES_URL!,
    ).post(`/${name}`, parameters);
    if (status !== 200) {
      throw new Error(`Procedure ${name} failed: ${bytes}`);
    }
    return JSON.parse(bytes.toString(), reviveUser).result;
  };
}

export const backend: Backend = {
  createCompany: bindProcedure('createCompany'),
  createEmptyCompany: bindProcedure('createEmptyCompany'),
  getDemo: bindProcedure('getDemo'),
  listMail: bindProcedure('listMail'),
  querySql: bindProcedure('querySql'),
};
