import { Directory, Paths } from 'expo-file-system';

/** The subdirectories of the cache that can hold a copy of the user's data. */
const DIRECTORY_NAMES = {
  sharedFiles: 'shared',
  pickedFiles: 'picked',
  // expo-image-picker copies each picked photo here.
  pickedPhotos: 'ImagePicker',
  // On iOS, expo-sharing stages a link here when a file's extension differs from its type's.
  stagedShares: 'expo-sharing-tmp',
};

export function getCacheDirectory(content: keyof typeof DIRECTORY_NAMES): Directory {
  return new Directory(Paths.cache, DIRECTORY_NAMES[content]);
}

/** Leaves the rest of the cache, where expo-asset keeps the fonts and sounds that are in use. */
export function deleteCacheDirectories(): void {
  for (const name of Object.values(DIRECTORY_NAMES)) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
