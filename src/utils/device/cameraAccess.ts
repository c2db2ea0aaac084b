import { Alert, Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/**
 * Whether the camera may be opened. On iOS image-picker opens it even when it is refused, as a black screen.
 * Android hands the job to its camera app, which needs no permission of ours.
 */
export async function askForCamera(): Promise<boolean> {
  if (Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.BLOCKED) return true;
  // iOS asks only once, so Settings is the one place to change the answer.
  Alert.alert('The camera is not allowed', 'Allow it in Settings, or choose a photo from the library.', [
    { text: 'Not now', style: 'cancel' },
    { text: 'Open Settings', onPress: () => void Linking.openSettings() },
  ]);
  return false;
}
