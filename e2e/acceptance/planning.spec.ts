import { addSite, clickButton, fillFields } from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('3. Site with areas', async ({ company, openApp }) => {
  const { admin, cleanerA } = company;
  await admin.post('/task-templates', {
    name: 'Toilet',
    areaType: 'toilet',
    tasks: ['Clean basins', 'Mop floor'],
  });
  await admin.post('/task-templates', {
    name: 'Meeting room',
    areaType: 'conference_room',
    tasks: ['Wipe table'],
  });
  const cleanerPage = await openApp(cleanerA);
  await expect(cleanerPage.getByText('No jobs today')).toBeVisible();
  const page = await openApp(admin, { path: 'customers' });

  await clickButton(page, 'Add customer');
  await fillFields(page, { 'Customer name': 'Northgate Labs' });
  await clickButton(page, 'Save');
  await addSite(page, 'Science Park', ['Toilet', 'Conference room']);
  await clickButton(page, 'Plan a job');
  await page.getByRole('checkbox', { name: cleanerA.name }).click();
  await clickButton(page, 'Save');

  await expect(cleanerPage.getByText('Science Park')).toBeVisible();
  await expect(cleanerPage.getByText('0 of 3')).toBeVisible();
});
