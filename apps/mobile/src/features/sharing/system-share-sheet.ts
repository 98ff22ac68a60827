import { Platform, Share } from 'react-native';

export const hasSystemShareSheet: boolean = true;

export async function openSystemShareSheet(title: string, url: string): Promise<void> {
  // Android ignores `url`. On iOS, a `url` without a message gets a link preview.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
}
