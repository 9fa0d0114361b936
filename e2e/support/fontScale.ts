import type { Page } from '@playwright/test';
import { MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE } from '../../src/styles/tokens';

/**
 * The browser's renderer ignores the system's font scale, so this enlarges the text on screen as a
 * phone would. Icons, initials and tab labels, which the app does not scale, are left alone.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const styleElement = await page.evaluateHandle(
    ([maxScale, maxSize]) => {
      const rules = [
        ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
      ]
        .filter(element => !element.closest('[aria-hidden=true], [role=tab]'))
        .map((element, index) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          const scale = Math.min(maxScale, Math.max(1, maxSize / parseFloat(fontSize)));
          element.dataset.textIndex = String(index);
          return `[data-text-index="${index}"] {
            font-size: calc(${fontSize} * ${scale}) !important;
            line-height: calc(${lineHeight} * ${scale}) !important;
          }`;
        });
      const style = document.createElement('style');
      style.textContent = rules.join('');
      return document.head.appendChild(style);
    },
    [MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE],
  );
  return () => styleElement.evaluate(style => style.remove());
}
