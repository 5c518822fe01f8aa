import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/runScript.mjs';
import { test } from '../support/fixtures.mjs';

const ANIMATION_DURATION_MS = 700;

/** Declares a state: `reachState` drives the app to it, `expectedText` proves it, and both themes are saved. */
export function captureState(name, expectedText, reachState) {
  test(name, async ({ app, page }, testInfo) => {
    await reachState(app, page);
    await app.expectText(expectedText);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const directory = path.join(ROOT_DIRECTORY, 'screenshots', `${testInfo.project.name}-${colorScheme}`);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    }
  });
}

/** Leaves matching requests unanswered. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

export function failRequests(page, urlPattern, status = 503) {
  return page.route(urlPattern, (route) => route.fulfill({ status, json: { status } }));
}

/** Applies `changeSegment` to every served segment, for a state that the data does not hold. */
export function changeSegments(page, changeSegment) {
  return page.route('**/segments?*', async (route) => {
    const body = await (await fetch(route.request().url())).json();
    await route.fulfill({ json: { ...body, segments: body.segments.map(changeSegment) } });
  });
}

export function changePaidRules(page, changes) {
  return changeSegments(page, (segment) => ({
    ...segment,
    rules: segment.rules.map((rule) => (rule.kind === 'paid' ? { ...rule, ...changes } : rule)),
  }));
}

export const ALWAYS_FREE = {
  kind: 'free',
  price_per_hour_pence: null,
  max_stay_min: null,
  permit_zone: null,
};
