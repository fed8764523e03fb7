import type { LoginResult } from '@spruceline/contract';
import axios, { type AxiosInstance } from 'axios';
import { TEST_PASSWORD } from './testLogins';

export function createSessionClient(
  serverUrl: string,
  accessToken?: string,
): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    headers: { authorization: accessToken && `Bearer ${accessToken}` },
    // The server is on loopback, whatever HTTP_PROXY says.
    proxy: false,
  });
}

export async function signInWithTestPassword(
  serverUrl: string,
  email: string,
  deviceName: string,
): Promise<LoginResult> {
  const { data } = await createSessionClient(serverUrl).post<LoginResult>(
    '/auth/login',
    {
      email,
      password: TEST_PASSWORD,
      deviceId: crypto.randomUUID(),
      deviceName,
    },
  );
  return data;
}
