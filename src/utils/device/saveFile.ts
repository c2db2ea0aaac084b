import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

/**
 * Opens the system's “Save as”, and returns false if the member backs out. It hands over a file, since Android cannot
 * share more than about 1 MB as text.
 */
export async function saveFile(fileName: string, mimeType: string, text: string): Promise<boolean> {
  const path = `${Dirs.CacheDir}/${fileName}`;
  try {
    await FileSystem.writeFile(path, text);
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType,
      copy: true,
    });
    if (error) throw new Error(error);
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
    throw error;
  } finally {
    if (await FileSystem.exists(path)) await FileSystem.unlink(path);
  }
}
