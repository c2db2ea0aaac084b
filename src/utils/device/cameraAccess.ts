import { Alert, Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { appT } from '#src/utils/text/appLanguage';

/**
 * Whether the camera may be opened. On iOS image-picker opens it even when it is refused, as a black screen.
 * Android hands the job to its camera app, which needs no permission of ours.
 */
export async function askForCamera(): Promise<boolean> {
  if (Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.BLOCKED) return true;
  const t = appT();
  // iOS asks only once, so Settings is the one place to change the answer.
  Alert.alert(t('device.cameraRefused'), t('device.allowCamera'), [
    { text: t('ui.notNow'), style: 'cancel' },
    { text: t('device.openSettings'), onPress: () => void Linking.openSettings() },
  ]);
  return false;
}
