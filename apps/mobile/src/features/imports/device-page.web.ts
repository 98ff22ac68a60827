/** The same-origin policy keeps a browser from reading another site's page. */
export function fetchDevicePage(): Promise<undefined> {
  return Promise.resolve(undefined);
}
