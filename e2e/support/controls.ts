import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function getChip(scope: Page | Locator, name: string) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function tapButton(page: Page, name: string) {
  return getButton(page, name).tap();
}
