import type { Role } from '@spruceline/contract';
import { cloneDeepWith, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { createApiClient } from '../support/apiClient';
import type { TestCompany } from '../support/companyFixture';
import type { TestServer } from '../support/testServer';
import type { SampleRequest } from './sampleRequests';

interface OpenApiOperation {
  'x-access': { roles?: Role[] };
  parameters?: { name: string; in: string }[];
}

export const ROLES: Role[] = ['admin', 'cleaner', 'customer'];

export async function listOperations(server: TestServer) {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  return Object.entries<Record<string, OpenApiOperation>>(paths).flatMap(
    ([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        route: `${method.toUpperCase()} ${path}`,
        isPublic: operation['x-access'].roles === undefined,
        roles: operation['x-access'].roles ?? ROLES,
        queryNames: (operation.parameters ?? [])
          .filter(parameter => parameter.in === 'query')
          .map(({ name }) => name),
      })),
  );
}

export function getUser(company: TestCompany, role: Role) {
  return {
    admin: company.admin,
    cleaner: company.cleanerA,
    customer: company.customerX.user,
  }[role];
}

/** A write that is open to cleaners is sent by the cleaner, who authored the sample records. */
export function getTypicalUser(
  company: TestCompany,
  route: string,
  roles: Role[],
) {
  const isCleanerWrite = !route.startsWith('GET') && roles.includes('cleaner');
  return getUser(company, isCleanerWrite ? 'cleaner' : roles[0]!);
}

function toFormEntries(fields: Record<string, unknown> = {}) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        [
          name,
          typeof value === 'string' || value instanceof Blob
            ? value
            : JSON.stringify(value),
        ] as const,
    );
}

export function sendSample(
  client: ReturnType<typeof createApiClient>,
  route: string,
  { pathId, query, body, form }: SampleRequest,
) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate!.replace(
    '{id}',
    new URLSearchParams({ id: pathId ?? '' }).toString().slice('id='.length),
  );
  const search = new URLSearchParams(
    toFormEntries(query) as [string, string][],
  );
  const formData = new FormData();
  toFormEntries(form).forEach(([name, value]) => formData.set(name, value));
  return client.sendRequest(
    method!,
    `${path}?${search}`,
    form ? formData : body,
  );
}

/** Lists each value of a nested structure with its property path, parents included. */
export function listValues(
  parent: unknown,
  parentPath: string[] = [],
): { path: string[]; value: unknown }[] {
  if (!Array.isArray(parent) && !isPlainObject(parent)) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listValues(value, path)];
  });
}

export function replaceValue(
  sample: SampleRequest,
  path: string[],
  value: unknown,
): SampleRequest {
  const copy = cloneDeepWith(sample, item =>
    item instanceof Blob ? item : undefined,
  );
  return set(copy, path, value);
}
