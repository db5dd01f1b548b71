import path from 'node:path';
import { API_URL, SCREENSHOT_DIRECTORY } from './stack.mjs';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

// Longer than a transition, so that a screenshot shows its last frame.
const TRANSITION_TIMEOUT_MS = 600;
const LONG_PRESS_MS = 1500;
const CACHE_WRITE_TIMEOUT_MS = 1500;

/** Starts the app with the token of `account` in its token store. */
export const openApp = async (page, account) => {
  const { id } = await account.request('GET', '/account');
  await page.goto('/');
  await page.getByLabel('Your e-mail address').waitFor();
  await page.evaluate(
    ([token, accountId]) => {
      localStorage.setItem('token', token);
      localStorage.setItem('value:session.accountId', accountId);
    },
    [account.token, id],
  );
  await page.reload();
};

/** Cuts or restores the connection to the server. The app itself can still restart. */
export const setAirplaneMode = async (page, isEnabled) => {
  const pattern = `${API_URL}/**`;
  await (isEnabled
    ? page
        .context()
        .route(pattern, route => route.abort('internetdisconnected'))
    : page.context().unroute(pattern));
  await page.evaluate(
    type => window.dispatchEvent(new Event(type)),
    isEnabled ? 'offline' : 'online',
  );
};

export const longPress = locator => locator.click({ delay: LONG_PRESS_MS });

const waitForImages = page =>
  page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );

/** Saves output/screenshots/<viewport>/<name>.png for each of `viewportNames`. */
export const takeScreenshot = async (page, name, viewportNames = ['phone']) => {
  const initialViewport = page.viewportSize();
  for (const viewportName of viewportNames) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await waitForImages(page);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, viewportName, `${name}.png`),
    });
  }
  await page.setViewportSize(initialViewport);
};

/** Saves a main state in every viewport. */
export const takeMainScreenshots = (page, name) =>
  takeScreenshot(page, name, Object.keys(VIEWPORTS));

/** Restarts the app, after the throttled write of its query cache. */
export const restartApp = async page => {
  await page.waitForTimeout(CACHE_WRITE_TIMEOUT_MS);
  await page.reload();
};
