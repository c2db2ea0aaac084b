import { deleteRows } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { HOUR } from '#src/utils/rules/core/time';

export const clearExpiredSignIns = steppedJob(
  'clear expired sign-ins',
  (_work, { now }) => [
    deleteRows('sessions', row => row('expiresAt', '<=', now()), 'tokenHash'),
    deleteRows('signInCodes', row => row('expiresAt', '<=', now()), 'email'),
    deleteRows('addressChanges', row => row('expiresAt', '<=', now())),
    deleteRows('signInRequests', row => row('createdAt', '<=', now() - HOUR)),
    deleteRows('wrongCodes', row => row('at', '<=', now() - HOUR), 'at'),
  ],
  { every: HOUR },
);
