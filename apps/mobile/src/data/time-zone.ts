/** Returns the IANA name of the device's time zone, which changes when the user travels. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
