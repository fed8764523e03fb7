import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../server/test/support/testServer';
import { createPhoneCamera } from '../../src/device/phone/phoneCamera';
import { createPhoneFileStore } from '../../src/device/phone/phoneFiles';
import { fileSystem } from '../support/nodeFileSystem';
import { createSyncFixture } from './syncFixture';

const server = await startTestServer();
const JPEG = await sharp({
  create: { width: 6, height: 4, channels: 3, background: 'red' },
})
  .jpeg()
  .toBuffer();
const LINKED_PHOTO = { irregularities: [{ photoUrl: expect.any(String) }] };

let root;

beforeEach(async () => {
  root = await fs.mkdtemp(join(tmpdir(), 'spruceline phone '));
  await fs.mkdir(join(root, 'container', 'cache'), { recursive: true });
});

afterEach(() => fs.rm(root, { recursive: true }));

/** React Native's FormData reads a part from its URI. Node's needs a Blob. */
function openFileStore(containerName) {
  const files = createPhoneFileStore(
    fileSystem,
    join(root, containerName, 'images'),
  );
  return {
    ...files,
    async getUploadPart(fileName) {
      const part = await files.getUploadPart(fileName);
      return (
        part &&
        new Blob([await fs.readFile(fileURLToPath(part.uri))], {
          type: part.type,
        })
      );
    },
  };
}

async function launchCamera() {
  const path = join(root, 'container', 'cache', 'photo.jpg');
  await fs.writeFile(path, JPEG);
  return {
    assets: [
      { uri: pathToFileURL(path).href, base64: JPEG.toString('base64') },
    ],
  };
}

async function reportPhotoOffline() {
  const fixture = await createSyncFixture(server);
  fixture.phone.device.setOnline(false);
  const { fileName } = await createPhoneCamera({
    picker: { launchCamera },
    requestCameraAccess: async () => true,
    files: openFileStore('container'),
    unlink: uri => fs.unlink(fileURLToPath(uri)),
  }).pickPhoto('camera');
  fixture.actions.reportIrregularity({
    id: randomUUID(),
    category: 'damage',
    severity: 'medium',
    description: 'Cracked basin',
    photoFileName: fileName,
  });
  return fixture;
}

async function restartOnline(phone, containerName) {
  await phone.restart({ files: openFileStore(containerName) });
  phone.device.setOnline(true);
  await phone.waitUntilDrained();
}

test('a photo taken offline uploads after the system clears the cache directory', async () => {
  const { phone, readServerJob } = await reportPhotoOffline();

  await fs.rm(join(root, 'container', 'cache'), { recursive: true });
  await restartOnline(phone, 'container');

  expect(await readServerJob()).toMatchObject(LINKED_PHOTO);
});

test('a photo taken offline uploads after an update moves the app container', async () => {
  const { phone, readServerJob } = await reportPhotoOffline();

  await fs.rename(join(root, 'container'), join(root, 'moved'));
  await restartOnline(phone, 'moved');

  expect(await readServerJob()).toMatchObject(LINKED_PHOTO);
});
