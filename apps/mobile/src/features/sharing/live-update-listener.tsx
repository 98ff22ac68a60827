export function LiveUpdateListener() {
  return null;
}
