import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, select, summary, textarea',
  // The browser's camera stand-in is not part of the phone app.
  'input:not([aria-label="Simulated camera"])',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

const DISABLED_RULES = [
  // Requires a tab stop for scrolling with arrow keys. VoiceOver and TalkBack scroll without one.
  'scrollable-region-focusable',
];

/** Returns axe's serious and critical findings, which include any control without a name. */
async function listAxeFindings(page: Page): Promise<string[]> {
  // Injecting axe costs more than running it, so a page that has it gets an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode opens a further page on each run, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], reporter: 'no-passes', preload: false })
    .disableRules(DISABLED_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map((node) => `${id}: ${help}: ${node.html}`));
}

/** Measures layout boxes. A `hitSlop` has no box in the web build and would not count. */
function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const target = control.closest('label') ?? (control as HTMLElement);
          const { offsetWidth: width, offsetHeight: height } = target;
          const name = control.ariaLabel ?? target.textContent;
          return Math.min(width, height) < minSize
            ? [`target-size: "${name}" is ${width}x${height}, minimum=${minSize}`]
            : [];
        }),
      MIN_TARGET_SIZE,
    );
}

export async function listAccessibilityFindings(page: Page): Promise<string[]> {
  return [...(await listAxeFindings(page)), ...(await listSmallTargets(page))];
}
