/** Phones draw toasts natively, outside the React tree. */
export function ToastHost() {
  return null;
}
