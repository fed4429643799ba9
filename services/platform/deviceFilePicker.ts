import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { CachedFile, FilePicker } from '@/shared/types/files';

import { copyToCache } from './cachedFiles';

/**
 * expo-file-system's picker is not used: on Android it takes a persistent grant for each file, and
 * a large import would evict the grant of the backup directory.
 */
export const deviceFilePicker: FilePicker = {
  async pickFiles({ isMultiple }) {
    // The picker's own copy would block the main thread.
    const { assets } = await getDocumentAsync({
      multiple: isMultiple,
      copyToCacheDirectory: false,
    });
    const files: CachedFile[] = [];
    for (const { uri, name } of assets ?? []) {
      files.push(await copyToCache(uri, { name, isSystemCopy: Platform.OS === 'ios' }));
    }
    return files;
  },
};
