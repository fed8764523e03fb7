import sharp from 'sharp';
import {
  createImage,
  getJob,
  planJob,
} from '../../server/test/support/jobFixture';
import {
  choosePhoto,
  fillIrregularity,
  pressButton,
} from '../support/cleanerActions';
import { expect, test } from '../support/fixtures';

const DESCRIPTION = 'The tap on the left basin is leaking';

async function openFilledForm(company, openApp) {
  const job = await planJob(company);
  const page = await openApp(company.cleanerA, { path: `jobs/${job.id}/run` });
  await fillIrregularity(page, DESCRIPTION);
  const listIrregularities = async () =>
    (await getJob(company.admin, job)).irregularities;
  return { page, listIrregularities };
}

test('a draft and its photo survive a reload, and then upload', async ({
  company,
  openApp,
}) => {
  const { page, listIrregularities } = await openFilledForm(company, openApp);
  await choosePhoto(page, await createImage().jpeg().toBuffer());
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.reload();
  await pressButton(page, 'Send');

  await expect.poll(listIrregularities).toMatchObject([
    {
      description: DESCRIPTION,
      severity: 'high',
      photoUrl: expect.any(String),
    },
  ]);
});

test('a rotated photo becomes an upright, resized JPEG without metadata', async ({
  company,
  openApp,
}) => {
  const { page } = await openFilledForm(company, openApp);
  await choosePhoto(
    page,
    await createImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );
  const previewUrl = await page
    .getByRole('button', { name: 'Photo of the irregularity' })
    .locator('img')
    .getAttribute('src');
  const previewPage = await page.context().newPage();
  const response = await previewPage.goto(previewUrl);
  const { format, width, height, exif } = await sharp(
    await response.body(),
  ).metadata();

  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    exif: undefined,
  });
});

test('HEIC bytes named photo.jpg are refused, and the text is kept', async ({
  company,
  openApp,
}) => {
  const { page } = await openFilledForm(company, openApp);
  await choosePhoto(page, Buffer.from('000000186674797068656963', 'hex'));

  await expect(page.getByRole('alert')).toContainText('could not be used');
  await expect(page.getByLabel('Description')).toHaveValue(DESCRIPTION);
});

test('three presses on Send create one irregularity', async ({
  company,
  openApp,
}) => {
  const { page, listIrregularities } = await openFilledForm(company, openApp);
  await page.getByRole('button', { name: 'Send' }).evaluate(button => {
    button.click();
    button.click();
    button.click();
  });

  await expect(
    page.getByRole('group', { name: 'Irregularities' }).getByText(DESCRIPTION),
  ).toHaveCount(1);
  await expect.poll(listIrregularities).toHaveLength(1);
});
