import { showToast } from '@/shared/components/overlays/toastStore';
import { getUserMessage, logError } from '@/shared/utils/errors';

const WRITE_FAILURE_MESSAGE =
  'That wasn’t saved. Check that your phone has free space, then try again.';

/** The one path for a write that the user started. Reports a failure, and resolves to false. */
export async function runWrite(
  write: () => Promise<unknown>,
  failureMessage = WRITE_FAILURE_MESSAGE,
): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    logError(error);
    showToast(getUserMessage(error, failureMessage));
    return false;
  }
}
