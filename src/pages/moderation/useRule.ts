import { apiError } from '#src/utils/api/http';
import { type RulingPath, useRuleMutation } from '#src/utils/api/moderation';
import { toast, toastError } from '#src/utils/device/toast';

/** Sends a ruling and says how it went. It throws only what the form can mend, or try again. */
export function useRule(): (path: RulingPath, body: object, done: string) => Promise<void> {
  const [rule] = useRuleMutation();
  return async (path, body, done) => {
    const { data, error } = await rule({ path, body });
    // Where the server has words of its own, they also tell if it had been done already.
    if (data) return toast(data.message ?? done);
    const { status, message } = apiError(error);
    // Another moderator was first. The screen under the sheet is being read again, and will show what they did.
    if (status === 409 || status === 404) return toastError(message);
    throw error;
  };
}
