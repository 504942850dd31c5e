import { manyTrips } from '@/dev/many-trips';
import { OLDER_BOOK, SAMPLE_TABLES, sampleTrips } from '@/dev/sample-data';
import type { Driver } from './driver';

type Look = (name: string) => Promise<void>;
type Leg = (app: Driver, look: Look, settings: object) => Promise<void>;

const LONGEST_LABEL = 'Coordinación de Mantenimiento Electromecánico Metropolitano.';

/** Walks through every screen, sheet, toast and empty or error state, and calls `look` at each. */
export const TOUR: Record<string, Leg> = {
  async 'first steps'(app, look, settings) {
    await app.open({ settings: { ...settings, disclaimerAccepted: false } });
    await look('disclaimer');
    await app.press('disclaimer-accept');
    await app.id('calculate').waitFor();
    await look('calculator-empty');
    await app.press('tab-trips');
    await look('trips-empty');
    await app.press('tab-calculator');
    await app.enterTrip({ to: '09/03/2026 20:00' });
    await look('calculator-error');

    await app.id('return-date').press('ArrowDown');
    await app.page.getByRole('grid').waitFor();
    await look('calendar');
    await app.page.keyboard.press('Escape');
    await app.id('return-time').press('ArrowDown');
    await look('quarter-hours');
    await app.page.keyboard.press('Escape');
    await app.press('province-field');
    await look('provinces');
    await app.id('province-search').fill('zz');
    await look('provinces-no-match');
    await app.page.keyboard.press('Escape');

    await app.enterTrip();
    await look('calculator');
    await app.press('calculate');
    await look('result');
    await app.press('compare');
    await look('compare');
  },

  async 'extreme trips'(app, look, settings) {
    await app.open({ trips: sampleTrips(), settings });
    await app.calculate({ from: '01/03/2026 08:00', to: '30/05/2026 08:00' });
    await app.id('label-input').fill(LONGEST_LABEL);
    await look('result-longest');
    await app.id('label-input').fill('camion 12');
    await look('result-overlap');
    await app.id('label-input').fill(LONGEST_LABEL);
    await app.press('save');
    await app.id('toast-done').waitFor();
    await look('trips-saved');

    await app.press('tab-calculator');
    await app.calculate({ from: '10/12/2029 08:00', to: '10/12/2029 11:45' });
    await app.failWrites();
    await app.press('save');
    await app.id('toast-failed').waitFor();
    await look('result-short-unsaved');
  },

  async 'saved trips'(app, look, settings) {
    await app.open({ trips: sampleTrips(), settings }, '/trips');
    await app.id('trips-total').waitFor();
    await look('trips');
    for (const sheet of ['filter-provinceCode', 'filter-month', 'export', 'trips-actions']) {
      await app.press(sheet);
      await look(sheet);
      await app.page.keyboard.press('Escape');
    }
    await app.press('report');
    await look('report');
    await app.id('report-label').getByRole('button').first().click();
    await app.press('trips-actions', 'delete-shown');
    await look('delete-question');
    await app.press('dialog-confirm');
    await app.id('undo').waitFor();
    await look('trips-no-match-undo');
  },

  async 'one trip'(app, look, settings) {
    await app.open({ trips: sampleTrips(), settings }, '/trips');
    await app.press('trip-row');
    await look('detail');
    await app.press('edit', 'add-otherCosts');
    await app.id('km-rate').fill('1.250');
    await look('more-options');

    await app.open({ trips: sampleTrips(OLDER_BOOK).slice(2), settings }, '/trips');
    await app.press('trip-row');
    await look('detail-older-table');
    await app.page.getByRole('button', { name: /^Recalcula/ }).click();
    await app.id('dialog-confirm').waitFor();
    await look('recalculate-question');
    await app.open({ settings }, '/trips/detail?id=gone');
    await look('detail-gone');
  },

  async settings(app, look, settings) {
    await app.open({ trips: sampleTrips(), settings }, '/settings');
    await app.id('delete-all').waitFor();
    await look('settings');
    for (const page of ['Theme', 'Language', 'DayRule', 'About', 'CompanyRates']) {
      await app.press(`settings-${page}`);
      await look(page.toLowerCase());
      await app.page.goBack();
    }
    await app.press('delete-all');
    await look('delete-all-question');
    await app.press('dialog-cancel');
    const backup = {
      app: 'legua',
      version: 1,
      companyRates: SAMPLE_TABLES,
      trips: manyTrips(20, 1),
    };
    await app.pickForRestore(JSON.stringify(backup));
    await app.id('dialog-confirm').waitFor();
    await look('restore-question');
    await app.press('dialog-cancel');
    await app.pickForRestore(JSON.stringify(backup).slice(0, 300));
    await app.text(/cortado|cut short/).waitFor();
    await look('restore-refused');
  },

  async 'company rates'(app, look, settings) {
    await app.open({ settings: { ...settings, companyRates: SAMPLE_TABLES } }, '/settings/rates');
    await look('company-rates');
    await app.press('table-add');
    await look('table-by-region');
    await app.press('fill-raise');
    await app.id('rate-percent').fill('12,5');
    await look('table-raise');
    await app.press('fill-province');
    await app.id('rate-AR-B').fill('44,000');
    await look('table-by-province');
    await app.page.getByRole('button', { name: /^(Volver|Back)$/ }).click();
    await look('discard-question');
    await app.press('dialog-confirm', 'table-row');
    await app.id('table-date').fill('01/12/2026');
    await look('table-moved');
  },

  async 'storage trouble'(app, look, settings) {
    await app.open({ trips: '[{"id":', settings }, '/settings');
    await app.id('recovery-save').waitFor();
    await look('damaged');
    await app.open({ trips: [{ id: 'odd' }, ...manyTrips(2_700, 1)], settings }, '/trips');
    await app.id('trips-total').waitFor();
    await look('nearly-full');
    await app.press('report');
    await look('report-large');
    await app.page.addInitScript(`{
      const read = Storage.prototype.getItem;
      Storage.prototype.getItem = function (key) {
        if (key === 'legua.trips') throw new Error('Unreadable');
        return read.call(this, key);
      };
    }`);
    await app.page.goto(`${app.url}/result`);
    await app.page.getByRole('heading').first().waitFor();
    await look('result-empty');
    await app.page.getByRole('button', { name: /Calcula/i }).click();
    await app.page.getByRole('alert').waitFor();
    await look('unreadable');
  },
};
