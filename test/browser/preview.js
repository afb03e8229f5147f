/** Drives the browser preview as a user would. */
import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';

const SCREENSHOT_DIRECTORY = 'output/screenshots';
const ANIMATION_SETTLE_MS = 300;
const THEME_CHANGE_TIMEOUT_MS = 3000;
const LIGHT_BACKGROUND_SELECTOR = '[style*="background-color: rgb(247, 243, 239)"]';

/** The last entry is the default viewport, so a test continues in it. */
const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** Screens below the top one stay in the page, so every lookup is limited to visible elements. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function pressControl(page, name, role) {
  return getControl(page, name, role).click();
}

export function openTab(page, name) {
  return page.getByLabel(`${name} tab`).click();
}

/** valuesByLabel maps each field's label to the text to type. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }
}

/** Opens the preview at path, following the browser's colour scheme, and signs user in if given. */
export async function openApp(page, { user, path = '/' } = {}) {
  // Without Metro's socket, a file saved meanwhile cannot reload the page.
  await page.routeWebSocket(/\/(hot|message)/, noop);
  await page.addInitScript(() => {
    const preferences = { state: { appearance: 'system' }, version: 1 };
    localStorage['mastwatch.preferences'] ??= JSON.stringify(preferences);
  });
  await page.goto(path);
  if (!user) return;
  await fillFields(page, { 'E-mail': user.email, Password: user.password });
  await pressControl(page, 'Sign in');
}

/** The preview can miss a media query change, so the change repeats until the theme follows. */
async function setColorScheme(page, colorScheme) {
  const isLight = colorScheme === 'light';
  await expect(async () => {
    await page.emulateMedia({ colorScheme: isLight ? 'dark' : 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page
      .locator(LIGHT_BACKGROUND_SELECTOR)
      .first()
      .waitFor({ state: isLight ? 'attached' : 'detached', timeout: THEME_CHANGE_TIMEOUT_MS });
  }).toPass({ timeout: 10 * THEME_CHANGE_TIMEOUT_MS });
}

/** Saves the screen as <name>-<width>-<scheme>.png for both phone sizes, in light and dark. */
export async function captureScreen(page, name) {
  const session = await page.context().newCDPSession(page);
  await page.mouse.move(0, 0);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['light', 'dark']) {
      await setColorScheme(page, colorScheme);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/${name}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
}

/** Captures the screen once text is visible. */
export async function captureWithText(page, text, name) {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}
