import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type Axe from 'axe-core';

/** The global that `AXE_SOURCE` defines in the page. */
declare const axe: typeof Axe;

const AXE_SOURCE = await readFile(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const MIN_TOUCH_SIZE = 44;
const MAX_TAB_STOP_COUNT = 60;

// The map's attribution links are inline text, which WCAG exempts from target sizes.
const CONTROL_SELECTOR =
  ':is(a, button, input, textarea, [tabindex="0"][role]):not([inert] *, .maplibregl-ctrl-attrib *)';

// Chromium's software renderer reports these on any page that uses WebGL.
const RENDERER_MESSAGE_PATTERN = /GL Driver Message|GPU stall/;

/** Returns axe's serious and critical violations, in both themes. */
export async function findAxeViolations(page: Page) {
  const descriptions: string[] = [];
  await page.evaluate(AXE_SOURCE);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const violations = await page.evaluate(async () => {
      // The theme changes in the next frame, and React has rendered it by the one after.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return (await axe.run({ resultTypes: ['violations'], preload: false })).violations;
    });
    for (const { id, impact, nodes } of violations) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      descriptions.push(...nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`));
    }
  }
  return descriptions;
}

export async function findSmallTouchTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE);
}

/** Returns an array that collects the page's later errors and warnings. */
export function recordConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !RENDERER_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Presses Tab until `control` has the focus, and then presses `key`. */
export async function activateWithKeyboard(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  const { keyboard } = control.page();
  for (let tabStopCount = 0; tabStopCount < MAX_TAB_STOP_COUNT; tabStopCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${String(control)} is not among the next ${MAX_TAB_STOP_COUNT} tab stops`);
}
