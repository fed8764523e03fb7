import {
  clickButton,
  clickDialogButton,
  fillFields,
} from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('a new contact is invited by mail', async ({
  company: { admin, customerX },
  backend,
  openApp,
}) => {
  const email = `tom-${customerX.id}@example.com`;
  const page = await openApp(admin, { path: `customers/${customerX.id}` });
  await clickButton(page, 'Add contact');
  await fillFields(page, { Name: 'Tom Reed', 'E-mail': email });
  await clickButton(page, 'Save');
  await clickButton(page, 'Invite Tom Reed');
  await clickDialogButton(page, 'Invite');
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);

  await page
    .getByRole('button', { name: 'Tom Reed Invited · no visit yet' })
    .click();
  await clickButton(page, 'Resend invitation');
  await expect.poll(() => backend.listMail(email)).toHaveLength(2);
});

test("revoking ends a contact's access and keeps the contact", async ({
  company: { admin, customerX },
  openApp,
}) => {
  const page = await openApp(admin, { path: `customers/${customerX.id}` });
  const contactRow = page.getByRole('button', {
    name: 'Maya Okafor · main contact',
  });
  await contactRow.click();
  await clickButton(page, 'Revoke access');
  await clickDialogButton(page, 'Revoke access');
  await expect(contactRow).toContainText('No web view access');
  await expect
    .poll(async () => (await customerX.user.get('/sites')).status)
    .toBe(401);
});
