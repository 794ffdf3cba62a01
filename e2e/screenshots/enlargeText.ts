import type { Page } from 'playwright-core';

/**
 * Doubles every font size and line height, as the largest system text setting does. The browser
 * ignores `maxFontSizeMultiplier`, so headings come out larger here than on a phone.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
    for (const rule of rules) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style.getPropertyValue(property);
        if (value.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * 2}px`);
      }
    }
  });
}
