// A phone runs one instance of the app, so it has no other tabs to coordinate with.

export function runExclusively(operation: () => Promise<void>): Promise<void> {
  return operation();
}

export const subscribeToOtherTabs: (storeId: string, listener: () => void) => () => void =
  () => () => {};
