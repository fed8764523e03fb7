import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import {
  createMemoryDevice,
  PNG_BASE64,
} from '../../../test/support/createMemoryDevice';
import { ApiError } from '../../api/ApiError';
import { PersistentQueue } from '../../store/PersistentQueue';
import { Uploader } from './Uploader';

const rejectWith = reason => () => Promise.reject(new ApiError(reason));

test.each([
  [
    'times out while the server is reachable',
    1,
    { post: rejectWith('timeout'), get: async () => ({}) },
  ],
  [
    'times out while the server is unreachable',
    0,
    { post: rejectWith('timeout'), get: rejectWith('timeout') },
  ],
  [
    'meets an expired token',
    0,
    { post: rejectWith({ status: 401, code: 'unauthenticated' }) },
  ],
])('an upload that %s uses %i tries', async (_, tries, api) => {
  const device = createMemoryDevice();
  const uploads = new PersistentQueue(device.storage, 'upload|');
  const upload = {
    id: 'photo',
    localPath: await device.files.savePng(PNG_BASE64),
    tries: 0,
  };
  uploads.append([upload]);
  const uploader = new Uploader(
    {
      api,
      device,
      uploads,
      outbox: new PersistentQueue(device.storage, 'write|'),
    },
    noop,
  );
  onTestFinished(() => uploader.clearBackoff());

  await uploader.sendUploads().catch(noop);

  expect(uploads.getItems()).toEqual([{ ...upload, sequence: 1, tries }]);
});
