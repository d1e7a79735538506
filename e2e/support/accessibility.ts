import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'link']
  .map(role => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone's screen reader scrolls without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .slice(0, 3)
        .map(
          node =>
            `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        ),
    );
}

export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}
