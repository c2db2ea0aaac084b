import { Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title} ${url}` });
  return 'shared';
}
