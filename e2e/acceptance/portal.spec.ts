import { createCompletedJob } from '../../server/test/support/jobFixture';
import { expect, test } from '../support/fixtures';

test('8. Two customers with jobs', async ({ backend, company, openApp }) => {
  const { customerX, customerY } = company;
  const ownJob = await createCompletedJob(company);
  const otherJob = await createCompletedJob(company, { customer: customerY });
  const page = await openApp(customerX.user, { path: 'jobs?status=completed' });

  await test.step("customer user X sees only X's jobs", async () => {
    await expect(
      page.getByRole('button', { name: /Harbour House/ }).first(),
    ).toBeVisible();
    await expect(page.getByText(customerY.site.name)).toHaveCount(0);
  });

  await test.step("a direct link to Y's job shows none of it", async () => {
    await page.goto(`jobs/${otherJob.id}`);

    await expect(page.getByText('This report is not available')).toBeVisible();
    await expect(page.getByText(customerY.site.name)).toHaveCount(0);
  });

  await test.step("a direct read of Y's job is denied over REST", async () => {
    for (const path of [
      `/jobs/${otherJob.id}`,
      `/jobs/${otherJob.id}/report.pdf`,
    ]) {
      expect((await customerY.user.get(path)).status).toBe(200);
      expect((await customerX.user.get(path)).status).toBe(404);
    }
  });

  await test.step("a direct read of Y's job is denied in SQL", async () => {
    const rows = await backend.querySql(
      'SELECT id FROM jobs',
      [],
      customerX.user.actor,
    );

    expect(rows).toEqual([{ id: ownJob.id }]);
  });
});
