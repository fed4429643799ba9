import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { deviceViewCapture } from '../deviceViewCapture';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {};
const SIZE_PIXELS = { width: 1080, height: 1350 };
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

const { location, expectedUri, expectedSize } = Platform.select({
  ios: {
    location: '/private/var/tmp/ReactNative/7A.png',
    expectedUri: 'file:///private/var/tmp/ReactNative/7A.png',
    expectedSize: { width: 360, height: 450 },
  },
  android: {
    location: 'file:///data/cache/ReactNative-snapshot-image7.png',
    expectedUri: 'file:///data/cache/ReactNative-snapshot-image7.png',
    expectedSize: { width: 1080, height: 1350 },
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(location);
  File.mockImplementation((uri) => ({
    bytes: async () => (uri === expectedUri ? PNG_BYTES : null),
  }));
});

describe('deviceViewCapture', () => {
  it('passes the size in the unit of the platform', async () => {
    await deviceViewCapture.capturePng(VIEW, SIZE_PIXELS);

    expect(captureRef).toHaveBeenCalledWith(VIEW, {
      format: 'png',
      result: 'tmpfile',
      ...expectedSize,
    });
  });

  it('returns the bytes of the captured file', async () => {
    expect(await deviceViewCapture.capturePng(VIEW, SIZE_PIXELS)).toBe(PNG_BYTES);
  });

  it('deletes the captured file even if reading it fails', async () => {
    File.mockImplementation(() => ({ bytes: () => Promise.reject(new Error('Read failed')) }));

    await expect(deviceViewCapture.capturePng(VIEW, SIZE_PIXELS)).rejects.toThrow('Read failed');
    expect(releaseCapture).toHaveBeenCalledWith(location);
  });
});
