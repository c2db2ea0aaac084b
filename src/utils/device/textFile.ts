import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { MOST_LIST_BYTES } from '#src/utils/rules/list/listInput';
import { appT } from '#src/utils/text/appLanguage';

/** Lets the member choose a file, and gives its text. Null if they chose none. */
export async function pickTextFile(): Promise<string | null> {
  try {
    const [{ uri, size }] = await pick({ type: [types.csv, types.plainText].flat() });
    if ((size ?? 0) > MOST_LIST_BYTES) throw new Error(appT()('invalid.listTooLarge'));
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'list.txt' }], destination: 'cachesDirectory' });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    const path = decodeURI(copy.localUri).replace('file://', '');
    return await FileSystem.readFile(path).finally(() => FileSystem.unlink(path));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
