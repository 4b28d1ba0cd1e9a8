import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 180000;

async function waitForLaunch(page) {
  await page.addStyleTag({content: '#preview-tools {display: none}'});
  await expect(page.locator('[role=tablist]').first()).toBeAttached({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

// Pages opened with the same cloudAccount act as devices that share one cloud backup.
export async function openPreview(page, {cloudAccount = randomUUID()} = {}) {
  // Keeps a development bundle from reloading when a source file changes.
  await page.routeWebSocket(/.*/, () => {});
  page.on('pageerror', error => console.error(error));
  await page.goto(`/?cloudAccount=${cloudAccount}`);
  await waitForLaunch(page);
}

export async function restartPreview(page) {
  await page.reload();
  await waitForLaunch(page);
}

export async function loadSampleLibrary(page) {
  const reloadEvent = page.waitForEvent('load', {timeout: LAUNCH_TIMEOUT_MS});
  await page.locator('[name=sampleLibrary]').dispatchEvent('click');
  await reloadEvent;
  await waitForLaunch(page);
}

export function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export async function chooseLongPressAction(locator, actionTitle) {
  await locator.hover();
  const page = locator.page();
  const menuItem = page.getByRole('menuitem', {name: actionTitle, exact: true});
  await page.mouse.down();
  await menuItem.waitFor();
  await page.mouse.up();
  await menuItem.click();
}
