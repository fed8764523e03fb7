import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every axe rule, or only `ruleIds`. A violation fails the test without ending it. */
export async function expectAccessible(
  page: Page,
  label = page.url(),
  ruleIds?: string[],
) {
  // Legacy mode skips the extra page that axe opens to merge cross-origin frames.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds });
  const { violations } = await axe.analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect.soft(findings, `axe violations on ${label}`).toEqual([]);
}
