/**
 * Installs the service worker that `npm run build:web` writes, and asks the browser not to evict
 * the stored trips. Browsers offer both on HTTPS and localhost only.
 */
export function keepAvailableOffline(): void {
  // The development server has no worker to install.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;

  let isInUse = false;
  for (const event of ['pointerdown', 'keydown']) {
    window.addEventListener(event, () => (isInUse = true), { once: true, capture: true });
  }

  // A new release takes over when that interrupts nobody here; otherwise on the next visit.
  function adoptNewRelease({ waiting, active }: ServiceWorkerRegistration): void {
    if (active && !isInUse) waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  // The old release's files leave with its worker, so a page that it served has to reload.
  let controller = navigator.serviceWorker.controller;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (controller) window.location.reload();
    controller = navigator.serviceWorker.controller;
  });

  async function install(): Promise<void> {
    const registration = await navigator.serviceWorker.register('/sw.js');
    const watchDownload = (): void =>
      registration.installing?.addEventListener('statechange', () => adoptNewRelease(registration));
    registration.addEventListener('updatefound', watchDownload);
    watchDownload();
    adoptNewRelease(registration);
    await Promise.all([navigator.storage.persist(), registration.update()]);
  }

  // With no connection there is nothing to install, and the release at hand goes on working.
  window.addEventListener('load', () => install().catch(() => undefined));
}
