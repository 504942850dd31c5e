import { sampleTrips } from '@/dev/sample-data';
import { SHIPPED } from './support/shipped-amounts';
import { expect, test } from './support/test';

const ENGLISH = { settings: { language: 'en' } };

test('1. the disclaimer shows on first launch only, in Spanish', async ({ app, page }) => {
  await page.goto(app.url);
  await expect(app.text('No representa a ningún organismo')).toBeVisible();
  await app.button('Entendido').click();
  await expect(app.id('calculate')).toBeVisible();
  await page.reload();
  await expect(app.id('calculate')).toBeVisible();
});

test('2. Calculate stays disabled with a departure only', async ({ app }) => {
  await app.open();
  await app.enterMoment('departure', '10/03/2026 08:00');
  await expect(app.id('calculate')).toBeDisabled();
});

test('3. a return before the departure is an inline error', async ({ app, page }) => {
  await app.open(ENGLISH);
  await app.enterMoment('departure', '10/03/2026 08:00');
  await app.enterMoment('return', '09/03/2026 20:00');
  await expect(page.getByRole('alert')).toHaveText('Return must be after departure');
  await app.enterMoment('departure', '08/03/2026 08:00');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('4. the standard calculation', async ({ app }) => {
  await app.open();
  await app.enterTrip();
  await expect(app.id('live-estimate')).toContainText(SHIPPED.threeDays);
  await app.press('calculate');
  await expect(app.id('duration')).toHaveText('2 d 14 h');
  await expect(app.id('billable-days')).toHaveText('3');
  await expect(app.id('total-economy')).toHaveText(SHIPPED.economy);
  await expect(app.id('total-standard')).toHaveText(SHIPPED.threeDays);
  await expect(app.id('total-extended')).toHaveText(SHIPPED.extended);
  await expect(app.id('day-amount')).toHaveText(Array(3).fill(SHIPPED.rate));
  await expect(
    app.text(`${SHIPPED.version} · vigente desde el ${SHIPPED.effectiveDate}`),
  ).toBeVisible();
});

test('5. a half day', async ({ app }) => {
  await app.open();
  await app.calculate({ to: '11/03/2026 14:00' });
  await expect(app.id('billable-days')).toHaveText('1,5');
  await expect(app.id('total-standard')).toHaveText(SHIPPED.dayAndAHalf);
});

test('6. a short trip', async ({ app }) => {
  await app.open(ENGLISH);
  await app.calculate({ to: '10/03/2026 11:00', province: 'AR-V' });
  await expect(app.id('billable-days')).toHaveText('0');
  await expect(app.text('No allowance for trips under 4 hours')).toBeVisible();
});

test('7. the long-trip taper', async ({ app }) => {
  await app.open(ENGLISH);
  await app.calculate({ to: '30/03/2026 08:00' });
  await expect(app.id('total-standard')).toHaveText(SHIPPED.twentyDays);
  await expect(app.text('80 % after day 15')).toBeVisible();
});

test('8. a saved trip tops the list and outlasts a restart', async ({ app, page }) => {
  await app.open({ trips: sampleTrips() });
  await app.calculate();
  await app.id('label-input').fill('Ruta Mendoza');
  await app.id('save').dblclick({ delay: 60 });
  await expect(app.id('trip-row').first()).toContainText(SHIPPED.threeDays);
  await page.reload();
  await expect(app.text('8 viajes')).toBeVisible();
  await expect(app.id('trip-row').first()).toContainText(/Ruta Mendoza.*Córdoba/);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('9. a swipe deletes, with 5 seconds to undo', async ({ app }) => {
    await app.open({ ...ENGLISH, trips: sampleTrips().slice(0, 1) }, '/trips');
    await app.swipe('trip-row', { right: -220 });
    await expect(app.id('trip-row')).toHaveCount(0);
    await app.id('undo').tap();
    await expect(app.id('trip-row')).toBeInViewport();
    await app.swipe('trip-row', { right: -220 });
    await expect(app.id('undo')).toBeVisible();
    await expect(app.id('undo')).toHaveCount(0);
    await expect(app.text('No saved estimates yet')).toBeVisible();
    expect(await app.stored('trips')).toEqual([]);
  });

  test('a nudge or a scroll deletes nothing, and a tap opens the trip', async ({ app }) => {
    await app.open({ trips: sampleTrips() }, '/trips');
    await app.swipe('trip-row', { right: -50 });
    await app.swipe('trip-row', { right: -20, down: -150 });
    await expect
      .poll(() => app.id('trip-list').evaluate((list) => list.scrollTop))
      .toBeGreaterThan(0);
    await expect(async () => {
      await app.id('trip-row').nth(3).tap();
      await expect(app.id('total-standard')).toBeVisible({ timeout: 2_000 });
    }).toPass();
    expect(await app.stored('trips')).toHaveLength(7);
  });
});

// Contrast on every dark screen is checked in every-screen.spec.ts.
test('10. the theme follows a dark device, and Light applies at once', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open(ENGLISH);
  await app.enterTrip();
  for (const step of [
    'tab-calculator',
    'calculate',
    'save',
    'trip-row',
    'edit',
    'tab-settings',
    'settings-Theme',
  ]) {
    await app.press(step);
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  }
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('11. calculating and saving work offline', async ({ app, context }) => {
  await app.open();
  await context.setOffline(true);
  await app.calculate();
  await app.press('save');
  await expect(app.id('trip-row')).toContainText(SHIPPED.threeDays);
});
