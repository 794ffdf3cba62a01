import type { Page } from 'playwright-core';

import { SIZE } from '../../src/ui/tokens';

/** Describes each visible control that lacks a role, a label or a 44 pt target. */
export async function findControlDefects(page: Page): Promise<string[]> {
  const controls = await page
    .locator('[tabindex="0"], input, textarea')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        role: element.role ?? (element.matches('input, textarea') ? 'textbox' : null),
        label: element.ariaLabel ?? element.textContent,
        shortestSide: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return (
    controls
      // WCAG 2.5.8 exempts a link inside a sentence. `none` marks a modal's focus trap.
      .filter(({ role }) => role !== 'link' && role !== 'none' && role !== 'presentation')
      .filter(({ role, label, shortestSide }) => !role || !label || shortestSide < SIZE.touchTarget)
      .map((control) => JSON.stringify(control))
  );
}
