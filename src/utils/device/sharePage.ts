import { appT } from '#src/utils/text/appLanguage';
import { serverUrl } from './serverUrl';
import { shareLink } from './share';
import { toast, toastError } from './toast';

/** Shares the link to one of the app's pages, or shows it where that cannot be done. */
export async function sharePage(title: string, path: string): Promise<void> {
  const t = appT();
  const url = serverUrl + path;
  try {
    if ((await shareLink(title, url)) === 'copied') toast(t('device.linkCopied'));
  } catch {
    toastError(t('device.cannotShare', { url }));
  }
}
