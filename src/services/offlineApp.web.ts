const SIGNS_OF_USE = ['pointerdown', 'keydown', 'click'];

/** Reloads into a new version, unless the user has begun. Then it waits for the next start. */
function takeUpdateUntilUsed(workers: ServiceWorkerContainer): void {
  const reload = () => location.reload();
  workers.addEventListener('controllerchange', reload);
  for (const sign of SIGNS_OF_USE) {
    addEventListener(sign, () => workers.removeEventListener('controllerchange', reload), {
      capture: true,
      once: true,
    });
  }
}

async function install(workers: ServiceWorkerContainer): Promise<void> {
  const registration = await workers.register('sw.js');
  if (registration.active) await registration.update();
}

/** Keeps the app's files in the browser, so that it starts without its server. */
export function keepForOffline(): void {
  // Plain HTTP has no service workers, except on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  if (workers.controller) takeUpdateUntilUsed(workers);
  // After the load, so as not to slow it. It fails offline, and is tried again at each start.
  addEventListener('load', () => void install(workers).catch(() => undefined));
}
