import type { Page } from "@playwright/test";

/**
 * Approximates a phone's 1.5× text size, which a browser lacks, until the returned function is
 * called. Text of 22 pt and more grows 1.2×, as its `maxFontSizeMultiplier` allows on a phone.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle(() => {
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>("div[dir], h1, span, input"),
    );
    const entries = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of entries) {
      const scale = parseFloat(fontSize) < 22 ? 1.5 : 1.2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return entries;
  });
  return () =>
    originalStyles.evaluate((entries) => {
      for (const { element, cssText } of entries) element.style.cssText = cssText;
    });
}
