/** A phone has the app's files installed already. */
export function enableOfflineLaunch(): void {}
