import { randomUUID } from 'node:crypto';
import { LIMITS } from '@spruceline/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import {
  createCompletedJob,
  createImage,
  createStartedJob,
  getJob,
  reportIrregularity,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, cleanerB } = company;
const job = await createStartedJob(company, {
  workerIds: [cleanerA.id, cleanerB.id],
});

const jpeg = await createImage(640, 480).jpeg().toBuffer();
// sharp cannot encode HEVC, so this is a HEIF container under the HEIC brand.
const heic = await createImage().heif({ compression: 'av1' }).toBuffer();
heic.write('heic', 8);

async function announcePhoto(): Promise<string> {
  return (await reportIrregularity(cleanerA, job, { hasPhoto: true })).body.id;
}

async function downloadImage(url: string) {
  return sharp((await admin.get(url)).bytes);
}

test('a JPEG sent as image/jpg is linked to its irregularity', async () => {
  const id = await announcePhoto();

  const { status, body } = await uploadImage(
    cleanerA,
    'photo',
    id,
    jpeg,
    'image/jpg',
  );

  expect(status).toBe(201);
  expect((await admin.get(`/irregularities/${id}`)).body.photoUrl).toBe(
    body.url,
  );
});

test('a photo is stored upright, scaled down and without metadata', async () => {
  const photo = await createImage(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { body } = await uploadImage(
    cleanerA,
    'photo',
    await announcePhoto(),
    photo,
  );

  const { width, height, exif } = await (
    await downloadImage(body.url)
  ).metadata();
  expect({ width, height, exif }).toEqual({
    width: 1200,
    height: 1600,
    exif: undefined,
  });
});

test('a transparent signature is stored on white', async () => {
  const { signatureId } = await createCompletedJob(company);
  const png = await createImage().ensureAlpha(0).png().toBuffer();

  const { body } = await uploadImage(cleanerA, 'signature', signatureId!, png);

  expect(
    new Set(await (await downloadImage(body.url)).raw().toBuffer()),
  ).toEqual(new Set([255]));
});

test.each([
  ['HEIC bytes', 'invalid_image', heic],
  ['text', 'invalid_image', Buffer.from('not an image')],
  ['an empty file', 'invalid_image', Buffer.alloc(0)],
  [
    'SVG',
    'invalid_image',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ],
  ['a truncated JPEG', 'invalid_image', jpeg.subarray(0, jpeg.length / 2)],
  [
    'a file over 20 MB',
    'image_too_large',
    Buffer.alloc(LIMITS.imageBytes * 1.5),
  ],
  [
    'over 60 megapixels',
    'image_too_large',
    await createImage(8000, 7600).jpeg().toBuffer(),
  ],
])('%s is refused with %s', async (_name, code, bytes) => {
  const id = await announcePhoto();

  const { body } = await uploadImage(
    cleanerA,
    'photo',
    id,
    bytes,
    'image/jpeg',
  );

  expect(body.code).toBe(code);
  expect((await admin.get(`/irregularities/${id}`)).body.photoUrl).toBeNull();
});

test('a second upload succeeds and leaves the first image', async () => {
  const id = await announcePhoto();
  await uploadImage(cleanerA, 'photo', id, jpeg);
  const { revision } = await getJob(admin, job);

  const { body } = await uploadImage(cleanerA, 'photo', id);

  expect((await (await downloadImage(body.url)).metadata()).width).toBe(640);
  expect((await getJob(admin, job)).revision).toBe(revision);
});

test("a partner cannot upload the author's photo", async () => {
  expect(
    (await uploadImage(cleanerB, 'photo', await announcePhoto())).status,
  ).toBe(403);
});

test('a completed job refuses a photo that was not announced', async () => {
  const { body } = await reportIrregularity(
    cleanerA,
    await createCompletedJob(company),
  );

  expect((await uploadImage(cleanerA, 'photo', body.id)).body.code).toBe(
    'job_completed',
  );
});

test('an unknown target is 404', async () => {
  expect((await uploadImage(cleanerA, 'signature', randomUUID())).status).toBe(
    404,
  );
});

test('a form without a file names the field', async () => {
  const form = new FormData();
  form.set('kind', 'photo');
  form.set('targetId', await announcePhoto());

  expect((await cleanerA.post('/uploads', form)).body.errors).toMatchObject([
    { field: 'file' },
  ]);
});

test('a JSON body is 415', async () => {
  expect((await cleanerA.post('/uploads', { kind: 'photo' })).status).toBe(415);
});
