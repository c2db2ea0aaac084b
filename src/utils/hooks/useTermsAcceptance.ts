import { useMetaQuery } from '#src/utils/api/api';
import { apiError } from '#src/utils/api/http';

/** Runs a sign-in with the version of the terms that the app knows. If they have changed, it learns the new one. */
export function useTermsAcceptance(): <Result>(signIn: (termsVersion?: string) => Promise<Result>) => Promise<Result> {
  const { data: meta, refetch } = useMetaQuery();
  return async signIn => {
    try {
      return await signIn(meta?.termsVersion);
    } catch (error) {
      if (apiError(error).status === 409) await refetch();
      throw error;
    }
  };
}
