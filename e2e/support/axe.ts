import fs from 'node:fs';
import { expect, type Page } from '@playwright/test';

const AXE = fs.readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** The rules that a change of theme can break. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs in the page. */
async function seriousFindings(runOnly?: string[]) {
  // axe overlooks that a drawn case clips its tilted stripes, and can take one for the background of the price below.
  const withoutStripes = document.head.appendChild(document.createElement('style'));
  withoutStripes.textContent = '[aria-hidden] > [style*="rotate"] { display: none }';
  // Describing what passed, and a selector for each node, would take most of the time.
  const { violations } = await window.axe.run({
    ...(runOnly && { runOnly }),
    resultTypes: ['violations'],
    selectors: false,
    iframes: false,
  });
  withoutStripes.remove();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join('\n')}`);
}

export async function expectAccessible(page: Page, onlyRules?: string[]) {
  // Colours are judged at rest, not under the pointer or halfway through a fade.
  await page.mouse.move(0, 0);
  await expect(async () => {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
    expect(await page.evaluate(seriousFindings, onlyRules)).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [50, 100, 250] });
}
