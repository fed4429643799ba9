import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceFileSharing } from '../deviceFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(Paths.cache, 'shared', 'export.json');

function createOutput(writeContent) {
  return { name: 'export.json', mimeType: 'application/json', writeContent };
}

function createCachedFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

describe('shareText', () => {
  it('opens the share sheet with the text as its message', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'dismissedAction', activityType: null });

    await createDeviceFileSharing().shareText('Buy oats');

    expect(share).toHaveBeenCalledWith({ message: 'Buy oats' });
  });

  it('shares a text that is too long for a message as a file', async () => {
    await createDeviceFileSharing().shareText('a'.repeat(50_001));

    expect(await new File(Paths.cache, 'shared', 'Daystride.txt').text()).toHaveLength(50_001);
  });
});

describe('shareFile', () => {
  it('writes text and byte chunks in order, as UTF-8', async () => {
    await createDeviceFileSharing().shareFile(
      createOutput(async (append) => {
        await append('Café ');
        await append(Uint8Array.of(0x6f, 0x6b));
      }),
    );

    expect(await getSharedFile().text()).toBe('Café ok');
  });

  it('opens the share sheet with the file and its MIME type', async () => {
    await createDeviceFileSharing().shareFile(createOutput((append) => append('{}')));

    expect(shareAsync).toHaveBeenCalledWith(getSharedFile().uri, { mimeType: 'application/json' });
  });

  it('replaces a longer file of the same name', async () => {
    const fileSharing = createDeviceFileSharing();
    await fileSharing.shareFile(createOutput((append) => append('long content')));

    await fileSharing.shareFile(createOutput((append) => append('short')));

    expect(await getSharedFile().text()).toBe('short');
  });

  it('leaves no partial file and opens no sheet when writing is canceled', async () => {
    const output = createOutput(async (append) => {
      await append('{"Task":[');
      throw new Error('canceled');
    });

    await expect(createDeviceFileSharing().shareFile(output)).rejects.toThrow('canceled');

    expect(getSharedFile().exists).toBe(false);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('waits for an open share sheet before it opens another', async () => {
    const events = [];
    jest.mocked(shareAsync).mockImplementation(async () => {
      events.push('open');
      await new Promise((resolve) => setTimeout(resolve, 5));
      events.push('close');
    });
    const fileSharing = createDeviceFileSharing();
    const output = createOutput((append) => append('{}'));

    await Promise.all([fileSharing.shareFile(output), fileSharing.shareFile(output)]);

    expect(events).toEqual(['open', 'close', 'open', 'close']);
  });
});

describe('deleteCachedFiles', () => {
  it.each([
    'shared/export.json',
    'picked/1/run.gpx',
    'ImagePicker/photo.jpg',
    'expo-sharing-tmp/1/2/run.gpx.xml',
  ])('deletes %s', async (path) => {
    const file = createCachedFile(path);

    await createDeviceFileSharing().deleteCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps cached app assets', async () => {
    const file = createCachedFile('ExponentAsset-1.ttf');

    await createDeviceFileSharing().deleteCachedFiles();

    expect(file.exists).toBe(true);
  });
});
