import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { touchTarget } from '../../src/styles/tokens';

// The rules that carry over from the browser's renderer to a phone.
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'label',
  'role-img-alt',
];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(control => `touch target below ${minSize}: ${control.ariaLabel ?? control.innerText}`),
    touchTarget.standard,
  );
}

/** Checks contrast, accessible names and touch target sizes. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  const ruleFaults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
  return [...ruleFaults, ...(await listSmallTouchTargets(page))];
}
