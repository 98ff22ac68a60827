export const hasSystemShareSheet = 'share' in navigator;

export async function openSystemShareSheet(title: string, url: string): Promise<void> {
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissal) throw error;
  }
}
