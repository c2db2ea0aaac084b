import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

/** Or else the server's refusal. */
export type DownloadOutcome = 'saved' | 'dismissed' | { message: string };

/** Downloads to a file, which may be larger than the app's memory, and opens the system's “Save as” for it. */
export async function saveDownload(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<DownloadOutcome> {
  const path = `${Dirs.CacheDir}/${fileName}`;
  try {
    const answer = await FileSystem.fetch(url, { headers, path });
    if (!answer.ok) return JSON.parse(await FileSystem.readFile(path));
    const mimeType = answer.getHeader('content-type');
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType,
      copy: true,
    });
    if (error) throw new Error(error);
    return 'saved';
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'dismissed';
    throw error;
  } finally {
    if (await FileSystem.exists(path)) await FileSystem.unlink(path);
  }
}
