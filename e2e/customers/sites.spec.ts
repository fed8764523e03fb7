import type { Area } from '@spruceline/contract';
import {
  clickButton,
  clickDialogButton,
  fillFields,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('a site takes its position and address from GPS', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, {
    path: `customers/${customerX.id}/sites/edit`,
    gps: { lat: 48.1372, lng: 11.5756 },
  });
  await clickButton(page, 'Use current position');
  await expect(page.getByRole('textbox', { name: 'Position' })).toHaveValue(
    '48.137200, 11.575600',
  );
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(
    /\d/,
  );
});

test('areas are duplicated and reordered', async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, {
    path: `customers/${customerX.id}/sites/${customerX.site.id}`,
  });
  await page.getByRole('button', { name: 'Kitchen' }).click();
  await page.getByRole('textbox', { name: 'Add a task' }).focus();
  await page.keyboard.type('Descale\nMop');
  await clickButton(page, 'Duplicate');
  await clickButton(page, 'Move Kitchen down');
  await clickButton(page, 'Save');
  await expect
    .poll(async () =>
      (await admin.get(`/sites/${customerX.site.id}`)).body.areas.map(
        (area: Area) => [area.name, ...area.defaultTasks.slice(2)],
      ),
    )
    .toEqual([
      ['Kitchen 2', 'Descale', 'Mop'],
      ['Kitchen', 'Descale', 'Mop'],
      ['Toilets'],
    ]);
});

test('a task template is created and deleted', async ({
  company: { admin },
  openApp,
}) => {
  const listTemplates = async () =>
    (await admin.get('/task-templates')).body.items;
  const page = await openApp(admin, { path: 'task-templates' });
  await clickButton(page, 'Add template');
  await fillFields(page, {
    'Template name': 'Deep clean',
    'Add a task': 'Shampoo carpets',
  });
  await clickButton(page, 'Save');
  await expect
    .poll(listTemplates)
    .toMatchObject([{ name: 'Deep clean', tasks: ['Shampoo carpets'] }]);

  await page.getByRole('button', { name: 'Deep clean' }).click();
  await clickButton(page, 'Delete template');
  await clickDialogButton(page, 'Delete');
  await expect(page.getByText('No templates yet')).toBeVisible();
  await expect.poll(listTemplates).toEqual([]);
});
