import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test';
import { TOUR } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SETTINGS = [
  { width: 390, height: 844, colorScheme: 'light', language: 'es', runsAxe: true },
  { width: 390, height: 844, colorScheme: 'dark', language: 'en', runsAxe: true },
  { width: 1280, height: 800, colorScheme: 'light', language: 'en', runsAxe: true },
  { width: 1280, height: 800, colorScheme: 'dark', language: 'es', runsAxe: true },
  { width: 320, height: 568, colorScheme: 'light', language: 'es' },
  { width: 320, height: 568, colorScheme: 'dark', language: 'en' },
  { width: 768, height: 1024, colorScheme: 'light', language: 'es' },
  { width: 320, height: 640, colorScheme: 'light', language: 'es', textScale: 2 },
  { width: 1280, height: 800, colorScheme: 'dark', language: 'en', textScale: 2 },
];

/** Runs in the page. Lists the visible texts that stick out of their box or of the window. */
function findCutOffTexts() {
  const sticksOut = (element) => {
    const box = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      box.left < parent.left - 1 ||
      box.right > Math.min(parent.right, innerWidth) + 1
    );
  };
  // A label longer than its field scrolls inside it, as in any text field.
  return [...document.querySelectorAll('[dir="auto"]:not([data-testid="label-input"])')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]') && sticksOut(element),
    )
    .map((element) => element.value ?? element.textContent);
}

for (const { width, height, colorScheme, language, runsAxe, textScale = 1 } of SETTINGS) {
  test.describe(`${width} wide, ${colorScheme}, ${language}, text at ${textScale * 100} %`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [name, leg] of Object.entries(TOUR)) {
      test(`${name}: nothing is cut off${runsAxe ? ', and axe finds no violation' : ''}`, async ({
        app,
        page,
      }) => {
        async function look(state) {
          await page.mouse.move(0, 0);
          expect.soft(await page.evaluate(findCutOffTexts), state).toEqual([]);
          expect
            .soft(await page.locator('body').innerText(), state)
            .not.toMatch(/\[missing|undefined|NaN/);
          if (!runsAxe) return;
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .withTags(WCAG_AA)
            .analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary}`),
              state,
            )
            .toEqual([]);
        }
        await app.scaleText(textScale);
        await leg(app, look, { language });
      });
    }
  });
}
