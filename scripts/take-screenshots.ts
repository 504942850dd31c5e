/** Pictures of the web build with the sample trips: for the README, and in the stores' sizes. */
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { sampleTrips } from '@/dev/sample-data';
import { LANGUAGES, type Language } from '@/lib/i18n/catalogue';
import { Driver } from '@/test/e2e/support/driver';
import { chromiumOptions } from './support/chromium';
import { serve } from './support/static-server';
import { SITE } from './support/web-site';

/** Each goes on from where the one before left off. */
const SCENES = {
  calculator: (app: Driver) => app.enterTrip(),
  result: (app: Driver) => app.press('calculate'),
  compare: (app: Driver) => app.press('compare'),
  trips: (app: Driver) => app.page.goto(`${app.url}/trips`),
  report: (app: Driver) => app.press('report'),
  tour: (app: Driver) => app.page.goBack().then(() => app.press('trip-row')),
};

interface Roll {
  folder: string;
  language: Language;
  device: BrowserContextOptions;
  /** All of them, unless named. */
  scenes?: string[];
}

const PHONE = { viewport: { width: 390, height: 844 } };

const STORE_DEVICES = {
  android: { viewport: { width: 405, height: 720 }, deviceScaleFactor: 1080 / 405 },
  iphone: { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 },
  ipad: { viewport: { width: 1376, height: 1032 }, deviceScaleFactor: 2 },
};

const ROLLS: Roll[] = [
  { folder: 'docs/images', language: 'es', device: PHONE, scenes: ['calculator', 'result'] },
  {
    folder: 'docs/images',
    language: 'es',
    device: { ...PHONE, colorScheme: 'dark' },
    scenes: ['trips', 'report'],
  },
  {
    folder: 'docs/images',
    language: 'es',
    device: { viewport: { width: 1280, height: 800 } },
    scenes: ['tour'],
  },
  ...LANGUAGES.flatMap((language) =>
    Object.entries(STORE_DEVICES).map(([name, device]) => ({
      folder: `build/store/${language}/${name}`,
      language,
      device,
    })),
  ),
];

async function takeAll(): Promise<void> {
  const site = await serve(SITE);
  const browser = await chromium.launch(chromiumOptions());

  for (const { folder, language, device, scenes } of ROLLS) {
    const page = await browser.newPage(device);
    const app = new Driver(page, site.url);
    await app.open({ trips: sampleTrips(), settings: { language } });
    for (const [name, reach] of Object.entries(SCENES)) {
      await reach(app);
      if (scenes && !scenes.includes(name)) continue;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(700);
      await page.screenshot({ path: `${folder}/${name}.png` });
    }
    await page.close();
    console.log(`Wrote ${folder}`);
  }

  await browser.close();
  site.close();
}

void takeAll();
