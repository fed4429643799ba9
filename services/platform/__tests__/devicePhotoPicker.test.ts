import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from '../devicePhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const PHOTO_URI = 'file:///cache/ImagePicker/5f1c.jpeg';

function rejectWithCode(code, message) {
  launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(message), { code }));
}

describe('devicePhotoPicker', () => {
  it('returns the URI of the chosen photo', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: PHOTO_URI, width: 3024, height: 4032, type: 'image', assetId: null }],
    });

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'picked', uri: PHOTO_URI });
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'canceled' });
  });

  it('reports a denied permission', async () => {
    rejectWithCode('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');

    expect(await devicePhotoPicker.pickPhoto()).toEqual({ status: 'denied' });
  });

  it('rejects when the photo cannot be read', async () => {
    rejectWithCode('ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image');

    await expect(devicePhotoPicker.pickPhoto()).rejects.toThrow('Failed to read picked image');
  });
});
