export const REOPENS_OFFLINE = 'serviceWorker' in navigator;

/** Keeps the app's files on the device, and looks for a new version on each return to the tab. */
export function keepInstalled(onNewVersion: (restart: () => void) => void): void {
  if (!REOPENS_OFFLINE || __DEV__) return;
  const { serviceWorker } = navigator;
  let controlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (controlled) onNewVersion(() => window.location.reload());
    controlled = true;
  });

  const check = async (): Promise<void> => {
    const registration = await serviceWorker.register('/app/service-worker.js', { scope: '/' });
    // Release 0.1.0 registered for /app/ alone, and the narrower scope would go on answering there.
    const narrower = await serviceWorker.getRegistration('/app/');
    if (registration.active && narrower?.scope !== registration.scope) await narrower?.unregister();
    await registration.update();
  };
  const checkIfInFront = (): void => {
    if (!document.hidden) check().catch(() => {});
  };
  document.addEventListener('visibilitychange', checkIfInFront);
  window.addEventListener('online', checkIfInFront);
  checkIfInFront();
}

/** Asks the browser not to evict the queue when space runs low. */
export function protectStorage(): void {
  if ('storage' in navigator) navigator.storage.persist().catch(() => {});
}
