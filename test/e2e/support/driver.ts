import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export const CORDOBA = { from: '10/03/2026 08:00', to: '12/03/2026 22:00', province: 'AR-X' };

/** Uses Legua in a browser as a person would. The tests, the screenshots and the benchmark share it. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  id(testId: string) {
    return this.page.getByTestId(testId);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async press(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).first().click();
  }

  /** Puts trips and settings in storage without starting the app. A string goes in as it is. */
  async seed({ trips = [], settings }: { trips?: unknown; settings?: object }) {
    const texts = {
      'legua.trips': typeof trips === 'string' ? trips : JSON.stringify(trips),
      'legua.settings': JSON.stringify({ disclaimerAccepted: true, ...settings }),
    };
    await this.page.goto(`${this.url}/icons/icon-192.png`);
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), texts);
  }

  async open(stored: Parameters<Driver['seed']>[0] = {}, path = '/') {
    await this.seed(stored);
    await this.page.goto(this.url + path);
    await this.page.getByRole('heading').first().waitFor();
  }

  stored(key: 'trips' | 'settings') {
    return this.page.evaluate((name) => JSON.parse(localStorage[`legua.${name}`]), key);
  }

  async enterMoment(field: 'departure' | 'return', moment: string) {
    const [date = '', time = ''] = moment.split(' ');
    await this.id(`${field}-date`).fill(date);
    await this.id(`${field}-time`).fill(time);
  }

  async enterTrip(trip: Partial<typeof CORDOBA> = {}) {
    const { from, to, province } = { ...CORDOBA, ...trip };
    await this.enterMoment('departure', from);
    await this.enterMoment('return', to);
    await this.press('province-field', `province-${province}`);
  }

  async calculate(trip?: Partial<typeof CORDOBA>) {
    await this.enterTrip(trip);
    await this.press('calculate');
  }

  async addStop(number: number, province: string, date: string) {
    await this.press('add-stops', `stop-${number}-province`, `province-${province}`);
    await this.id(`stop-${number}-date`).fill(date);
  }

  async download(...testIds: string[]) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.press(...testIds)]);
    return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
  }

  async pickForRestore(content: string | Buffer, name = 'copia.json') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('backup-restore'),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** A real finger: touch events through the browser's own input pipeline. */
  async swipe(testId: string, { right = 0, down = 0 }) {
    const box = (await this.id(testId).first().boundingBox())!;
    const cdp = await this.page.context().newCDPSession(this.page);
    const at = (progress: number) => [
      { x: box.x + box.width - 40 + right * progress, y: box.y + box.height / 2 + down * progress },
    ];
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let step = 1; step <= 10; step += 1) {
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 10) });
    }
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Until the next reload, as when the browser's storage is full. */
  async failWrites() {
    await this.page.evaluate(`Storage.prototype.setItem = () => { throw new Error('Quota'); }; 0`);
  }

  /** The browser's own text size setting. */
  async scaleText(scale: number) {
    const cdp = await this.page.context().newCDPSession(this.page);
    await cdp.send('Page.enable');
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  }
}
