/** Registers the service worker that the production build generates. */
export function enableOfflineLaunch(): void {
  // Plain HTTP and some private windows have no service workers.
  if (!('serviceWorker' in navigator)) return;
  // The worker downloads the whole app, which must not compete with the first screen.
  window.addEventListener(
    'load',
    () => void navigator.serviceWorker.register('/service-worker.js'),
  );
}
