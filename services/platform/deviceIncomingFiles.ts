import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { CachedFile } from '@/shared/types/files';
import type { IncomingFiles } from '@/shared/types/importFiles';
import { logError } from '@/shared/utils/errors';

import { copyToCache } from './cachedFiles';

/** expo-sharing announces Android's SEND intents with this host. */
const SHARE_URL = /^[\w.]+:\/\/expo-sharing/;
/** iOS copies an opened file to `Documents/Inbox`. Android passes a content URI. */
const FILE_URL = Platform.OS === 'ios' ? /^file:\/\/.*[/-]Inbox\/[^/]+$/ : /^content:\/\//;

function takeFileUris(url: string): string[] {
  if (Platform.OS !== 'android' || !SHARE_URL.test(url)) {
    return [url].filter((uri) => FILE_URL.test(uri));
  }
  // getResolvedSharedPayloadsAsync is not used, because it would fetch a shared web address.
  const uris = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return uris.filter((uri) => FILE_URL.test(uri));
}

export function createDeviceIncomingFiles(): IncomingFiles {
  // A launch can report one file both as the initial URL and as an event.
  const urisInUse = new Set<string>();
  let previousInitialUrl: string | null | undefined;

  async function copyFile(uri: string): Promise<CachedFile> {
    const file = await copyToCache(uri, { isSystemCopy: Platform.OS === 'ios' });
    return {
      ...file,
      deleteCopy() {
        urisInUse.delete(uri);
        file.deleteCopy();
      },
    };
  }

  return {
    subscribe(listener) {
      async function receiveUrl(url: string | null | undefined) {
        const uris = takeFileUris(url ?? '').filter((uri) => !urisInUse.has(uri));
        uris.forEach((uri) => urisInUse.add(uri));
        if (uris.length > 0) {
          // The permission to read a content URI ends with the activity, so it is copied at once.
          listener(await Promise.all(uris.map(copyFile)));
        }
      }

      // On Android, the process outlives its activity. A new activity subscribes again with its own
      // initial URL, and a recreated one with the same. Every SEND intent has one URL.
      async function receiveInitialUrl() {
        const url = await Linking.getInitialURL();
        if (url !== previousInitialUrl || SHARE_URL.test(url ?? '')) {
          previousInitialUrl = url;
          await receiveUrl(url);
        }
      }

      receiveInitialUrl().catch(logError);
      const subscription = Linking.addEventListener('url', ({ url }) => {
        receiveUrl(url).catch(logError);
      });
      return () => subscription.remove();
    },
  };
}
