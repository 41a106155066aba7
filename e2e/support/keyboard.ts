import { expect } from '@playwright/test';

const MAX_TAB_COUNT = 100;

/** Presses Tab until `control` has the focus. */
export async function focusByKeyboard(control) {
  const { keyboard } = control.page();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount++)
    await keyboard.press('Tab');
  await expect(control).toBeFocused();
}

/** Presses Tab until `control` has the focus, then Enter. */
export async function pressByKeyboard(control) {
  await focusByKeyboard(control);
  await control.page().keyboard.press('Enter');
}
