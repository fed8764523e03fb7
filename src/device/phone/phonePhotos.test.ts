import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { fileSystem } from '../../../test/support/nodeFileSystem';
import { createPhoneCamera } from './phoneCamera';
import { createPhoneFileStore } from './phoneFiles';

const JPEG = Buffer.from('ffd8ffe000104a46494600', 'hex');
const SIZE = { width: 6, height: 4 };
const PNG = await sharp({ create: { ...SIZE, channels: 3, background: 'red' } })
  .png()
  .toBuffer();
const HEIC = Buffer.from('000000186674797068656963', 'hex');

let root, cacheDirectory, imageDirectory, files;

beforeEach(async () => {
  root = await fs.mkdtemp(join(tmpdir(), 'spruceline phone '));
  cacheDirectory = join(root, 'cache');
  imageDirectory = join(root, 'container', 'images');
  await fs.mkdir(cacheDirectory);
  files = createPhoneFileStore(fileSystem, imageDirectory);
});

afterEach(() => fs.rm(root, { recursive: true }));

async function writeCacheFile(name, bytes) {
  const path = join(cacheDirectory, name);
  await fs.writeFile(path, bytes);
  return { uri: pathToFileURL(path).href, base64: bytes.toString('base64') };
}

async function createPickerResponse(bytes) {
  const file = await writeCacheFile('photo.jpg', bytes);
  return { assets: [{ ...file, ...SIZE, type: 'image/jpg' }] };
}

const editor = {
  async cropImage(uri, { offset, size, format }) {
    const bytes = await sharp(await fs.readFile(fileURLToPath(uri)))
      .extract({ left: offset.x, top: offset.y, ...size })
      .toFormat(format)
      .toBuffer();
    return writeCacheFile('edited.jpg', bytes);
  },
};

function createCamera(response, overrides = {}) {
  return createPhoneCamera({
    picker: {
      launchCamera: async () => response,
      launchImageLibrary: async () => response,
    },
    editor,
    requestCameraAccess: async () => true,
    files,
    unlink: uri => fs.unlink(fileURLToPath(uri)),
    ...overrides,
  });
}

async function takePhoto(bytes, overrides) {
  const camera = createCamera(await createPickerResponse(bytes), overrides);
  return camera.pickPhoto('camera');
}

async function readUpload(fileStore, fileName) {
  const part = await fileStore.getUploadPart(fileName);
  return fs.readFile(fileURLToPath(part.uri));
}

describe('phone camera', () => {
  it('keeps a photo after the system clears the cache directory', async () => {
    const { fileName } = await takePhoto(JPEG);
    await fs.rm(cacheDirectory, { recursive: true });

    expect(await readUpload(files, fileName)).toEqual(JPEG);
  });

  it('finds a photo after an update moves the app container', async () => {
    const { fileName } = await takePhoto(JPEG);
    await fs.rename(join(root, 'container'), join(root, 'moved'));
    const movedFiles = createPhoneFileStore(
      fileSystem,
      join(root, 'moved', 'images'),
    );

    expect(await readUpload(movedFiles, fileName)).toEqual(JPEG);
  });

  it.each([
    ['JPEG', JPEG],
    ['PNG', PNG],
    ['HEIC', HEIC],
  ])('deletes the temporary files of a %s', async (_format, bytes) => {
    await takePhoto(bytes);

    expect(await fs.readdir(cacheDirectory)).toEqual([]);
  });

  it('rejects undecodable HEIC bytes that are named photo.jpg', async () => {
    expect(await takePhoto(HEIC)).toEqual({ status: 'failed' });
  });

  it('stores the whole of a PNG as JPEG', async () => {
    const { fileName } = await takePhoto(PNG);
    const bytes = await readUpload(files, fileName);

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      ...SIZE,
    });
    expect((await files.getUploadPart(fileName)).type).toBe('image/jpeg');
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'failed'],
  ])('maps the response %o to %s', async (response, status) => {
    expect(await createCamera(response).pickPhoto('camera')).toEqual({
      status,
    });
  });

  it('does not launch the camera without access', async () => {
    const launchCamera = vi.fn();
    const result = await takePhoto(JPEG, {
      picker: { launchCamera },
      requestCameraAccess: async () => false,
    });

    expect(result).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('opens the library without camera access', async () => {
    const camera = createCamera(await createPickerResponse(JPEG), {
      requestCameraAccess: async () => false,
    });

    expect((await camera.pickPhoto('library')).status).toBe('picked');
  });

  it('reports full storage when the file cannot be written', async () => {
    const fullFiles = createPhoneFileStore(
      { ...fileSystem, writeFile: () => Promise.reject(new Error('ENOSPC')) },
      imageDirectory,
    );

    expect(await takePhoto(JPEG, { files: fullFiles })).toEqual({
      status: 'storage_full',
    });
  });
});

describe('phone file store', () => {
  it('returns no upload part for a missing file', async () => {
    expect(await files.getUploadPart('missing.jpg')).toBeNull();
  });

  it('deletes only the named file', async () => {
    const uploadedName = await files.savePng(PNG.toString('base64'));
    const failedName = await files.savePng(PNG.toString('base64'));
    await files.deleteFile(uploadedName);

    expect(await fs.readdir(imageDirectory)).toEqual([failedName]);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});
