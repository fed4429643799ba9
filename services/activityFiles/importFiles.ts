import type { Services } from '@/services/createServices';
import type { CachedFile, InputFile } from '@/shared/types/files';

import { importArchive } from './archive/importArchive';
import { hasSignature, MAX_FILE_BYTES } from './byteChunks';
import { importActivity, type ImportOptions } from './importActivity';
import { ImportError } from './importError';
import { toRejection, type ImportResult, type ImportStep } from './importResult';
import { readActivities } from './readActivities';

/** An archive starts with its first member, or with its end if it is empty. */
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

export interface FileStep extends ImportStep {
  /** The index and name of the chosen file that is being read. */
  fileIndex: number;
  fileName: string;
}

/** Two rejections of one file for the same reason would look like the same row twice. */
function dropRepeatedRejections(results: readonly ImportResult[]): ImportResult[] {
  const reasons = new Set<string>();
  return results.filter((result) => {
    if (result.status !== 'rejected') {
      return true;
    }
    const isRepeated = reasons.has(result.reason);
    reasons.add(result.reason);
    return !isRepeated;
  });
}

async function importActivityFile(services: Services, file: InputFile, options: ImportOptions) {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError('tooLarge');
  }
  const results: ImportResult[] = [];
  for (const activity of await readActivities(await file.readBytes(0, file.sizeBytes))) {
    results.push(
      await importActivity(services, activity, options).catch((error: unknown) =>
        toRejection(options.fileName, error),
      ),
    );
  }
  return dropRepeatedRejections(results);
}

async function* importFile(
  services: Services,
  file: InputFile,
  options: ImportOptions,
): AsyncGenerator<ImportStep> {
  try {
    const firstBytes = await file.readBytes(0, 4);
    if (ZIP_SIGNATURES.some((signature) => hasSignature(firstBytes, 0, signature))) {
      yield* importArchive(services, file, options);
    } else {
      yield { fraction: 1, results: await importActivityFile(services, file, options) };
    }
  } catch (error) {
    yield { fraction: 1, results: [toRejection(options.fileName, error)] };
  }
}

/**
 * Imports GPX, TCX, FIT and ZIP files, each activity in its own transaction, and never throws.
 *
 * Nothing happens between two steps, so the caller stops and resumes by when it asks for the next.
 * The copies of `files` are deleted after the last step, or when the caller ends the generator.
 */
export async function* importFiles(
  services: Services,
  files: readonly CachedFile[],
): AsyncGenerator<FileStep> {
  try {
    for (const [fileIndex, file] of files.entries()) {
      const fileName = await file.readName();
      const toFileStep = ({ fraction, results }: ImportStep): FileStep => ({
        fraction: (fileIndex + fraction) / files.length,
        results,
        fileIndex,
        fileName,
      });
      yield toFileStep({ fraction: 0, results: [] });
      for await (const step of importFile(services, file, { fileName, isBulk: files.length > 1 })) {
        yield toFileStep(step);
      }
    }
  } finally {
    files.forEach((file) => file.deleteCopy());
  }
}
