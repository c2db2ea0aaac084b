import { serverUrl } from './serverUrl';
import { shareLink } from './share';
import { toast, toastError } from './toast';

/** Shares the link to one of the app's pages, or shows it where that cannot be done. */
export async function sharePage(title: string, path: string): Promise<void> {
  const url = serverUrl + path;
  try {
    if ((await shareLink(title, url)) === 'copied') toast('Link copied');
  } catch {
    toastError(`Sharing is not available here. The link is ${url}`);
  }
}
