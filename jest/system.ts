// What the phone's system does to a running app.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';

export const testOn = platform => (Platform.OS === platform ? test : () => {});

/** Android gives Back to the topmost modal, which is a window of its own, and otherwise to the app's handlers. */
export async function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible !== false);
  await act(async () => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

const linkListeners = new Set();
jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

export async function openLink(url) {
  await act(async () => linkListeners.forEach(listener => listener({ url })));
}
