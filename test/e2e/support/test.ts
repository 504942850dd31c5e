import { test as base, expect } from '@playwright/test';
import { serve, type Site } from '@/scripts/support/static-server';
import { Driver } from './driver';

/** Every test also checks that nothing threw, and that no request left the app's own origin. */
export const test = base.extend<{ app: Driver }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, context, site }, provide) {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error())));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('request', (request) => {
      if (
        !request
          .url()
          .replace(/^blob:/, '')
          .startsWith(site.url)
      )
        faults.push(request.url());
    });
    await provide(new Driver(page, site.url));
    expect(faults).toEqual([]);
  },
});

export { expect };
