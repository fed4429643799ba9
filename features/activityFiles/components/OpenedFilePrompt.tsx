import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/features/core';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import type { CachedFile } from '@/shared/types/files';
import { logError } from '@/shared/utils/errors';

import { addOpenedFiles } from '../openedFileStore';

/** Asks once before importing the files that another app opened with Daystride. */
export function OpenedFilePrompt() {
  const { incomingFiles } = useServices().adapters;
  const navigation = useStackNavigation();

  const offerImport = useEffectEvent(async (files: CachedFile[]) => {
    const subject =
      files.length === 1 ? `“${await files[0]?.readName()}”` : `these ${files.length} files`;
    const isConfirmed = await showDialog({
      title: 'Import runs?',
      message: `Daystride will add the runs and walks in ${subject}.`,
      choices: [{ value: true, label: 'Import', variant: 'primary' }],
    });
    if (isConfirmed) {
      addOpenedFiles(files);
      navigation.navigate('RunImport', undefined, { pop: true });
    } else {
      files.forEach((file) => file.deleteCopy());
    }
  });

  useEffect(
    () => incomingFiles.subscribe((files) => void offerImport(files).catch(logError)),
    [incomingFiles],
  );

  return null;
}
