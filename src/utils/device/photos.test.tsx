import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requested } from '#jest/network';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { camera } from '#jest/standIns/camera';
import { testOn } from '#jest/system';
import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';
import { LIMITS } from '#src/utils/rules/core/limits';

const market = marketForPhone();
let ana, photos;
beforeAll(async () => {
  ana = await signUp(market, 'Ana');
});
beforeEach(async () => {
  const content = await jpeg();
  photos = ['front', 'back'].map(name => writeInto(market.folder, `${name} of case.jpg`, content));
  await launch('sell', ana);
  await type('Search the catalogue', 'bloodb');
  await press(/Bloodborne/);
  await press('Next');
  await press(/^Good/, 'radio');
  await press('Next');
  await type('Price', '12');
  await press('Step 6: Photos');
});

async function expectUploaded(count) {
  await expectText(`Photos (${count} of 8)`);
  await waitFor(() => expect(screen.queryByLabelText(/^Uploading photo/)).toBeNull());
  expect(screen.queryByLabelText(/^Retry photo/)).toBeNull();
  expect(screen.queryByText(/^Photo \d: /)).toBeNull();
}

test('photos from the camera and the library are asked for small, and reach the ad', async () => {
  camera.files = photos;
  await press('Take photo');
  await expectUploaded(1);
  await press('From library');
  await expectUploaded(3);
  const small = { mediaType: 'photo', maxWidth: LIMITS.photoEdge, maxHeight: LIMITS.photoEdge };
  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining(small));
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ ...small, selectionLimit: 7, assetRepresentationMode: 'compatible' }),
  );

  await press('Next');
  await press('Publish');
  await expectText('Your ad is live');
  const [{ id }] = await meanwhile(ana.search());
  expect((await meanwhile(ana.get(`/ads/${id}`))).photos).toHaveLength(3);
});

test('cancelling adds nothing and says nothing, and a missing camera points to the library', async () => {
  await press('Take photo');
  await waitFor(() => expect(launchCamera).toHaveBeenCalled());
  await press('From library');
  await expectUploaded(0);
  expect(screen.queryByText(/could not be opened|Settings/)).toBeNull();

  camera.exists = false;
  await press('Take photo');
  await expectText('This device has no camera. Choose from the library');
});

testOn('ios')('a refused camera stays shut and leads to Settings, and the library still works', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  Object.assign(camera, { answer: 'refused', files: photos.slice(1) });
  await press('Take photo');
  await waitFor(() => expect(alert).toHaveBeenCalledTimes(1));
  expect(launchCamera).not.toHaveBeenCalled();
  await press('From library');
  await expectUploaded(1);

  await press('Take photo');
  await waitFor(() => expect(alert).toHaveBeenCalledTimes(2));
  expect(Linking.openSettings).not.toHaveBeenCalled();
  alert.mock.lastCall[2].find(({ text }) => text === 'Open Settings').onPress();
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.access = 'allowed';
  await press('Take photo');
  await expectUploaded(2);
  expect(camera.prompts).toBe(1);
});

test('a photo that the phone purged while it waited is said to be gone, and the app is not offline', async () => {
  camera.files = photos;
  cutNetwork();
  await press('Take photo');
  await screen.findByLabelText('Retry photo 1');
  screen.unmount();

  fs.rmSync(photos[0]);
  global.reachableServer = market.url;
  requested.splice(0);
  await launch('my-ads');
  await press(/Draft/);
  await expectText(/^Photo 1: This photo is no longer on the device/);
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(requested).not.toContain('/photos');
});

test('a photo that waits over a restart uploads by itself', async () => {
  camera.files = photos;
  cutNetwork();
  await press('Take photo');
  await screen.findByLabelText('Retry photo 1');
  screen.unmount();

  global.reachableServer = market.url;
  await launch('my-ads');
  await press(/Draft/);
  await expectUploaded(1);
});
