import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { framesOf } from '../../src/contest/exchange/frames';
import { unscoredContest } from '../contests';
import { phoneWith } from '../crew';
import { launch, shows, showsId, tap } from './app';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));

const askForCamera = jest.mocked(Camera.requestCameraPermissionsAsync);

test('the camera is asked for only on a touch, a refusal offers the file, and scanned codes join the contest', async () => {
  const lead = phoneWith(unscoredContest(12));
  const { id } = lead.invite('Ann');
  const frames = framesOf(phoneWith(lead.contest).send(id));
  await launch();
  await tap('Settings');
  await tap(/^Join as a helper/);
  expect(askForCamera).not.toHaveBeenCalled();

  askForCamera.mockResolvedValue({ granted: false });
  await tap('Start the camera');
  await shows(/have the other phone send a file/);

  askForCamera.mockResolvedValue({ granted: true });
  await tap('Start the camera');
  const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
  const scan = (codes: string[]) => act(async () => codes.forEach((data) => onBarcodeScanned({ data })));
  await scan(frames.slice(1));
  await shows(`${frames.length - 1} of ${frames.length} codes read. Hold still.`);
  await scan([...frames, ...frames]);
  await shows('This phone is now Ann.');
  await showsId('qr-loop');
});
