// When and how often, never a token, a code or a hash.
import { digest } from '#server/features/members/sessions';
import type { Section } from './section';

export const SIGN_IN_SECTIONS = {
  async *sessions({ db }, { id }) {
    yield db
      .selectFrom('sessions')
      .select(['browser', 'system', 'seenAt', 'expiresAt'])
      .where('userId', '=', id)
      .orderBy('expiresAt')
      .execute();
  },
  async *addressChanges({ db }, { id }) {
    yield db
      .selectFrom('addressChanges')
      .select(['id', 'purpose', 'address', 'wrongTries', 'expiresAt'])
      .where('userId', '=', id)
      .execute();
  },
  async *signInCodes({ db }, { email }) {
    yield db.selectFrom('signInCodes').select('expiresAt').where('email', '=', email).execute();
  },
  async *signInRequests({ db }, { email }) {
    const requests = db.selectFrom('signInRequests').select(['delivery', 'createdAt']);
    yield requests.where('email', '=', email).orderBy('createdAt').execute();
  },
  async *wrongCodes({ db }, { email }) {
    yield db.selectFrom('wrongCodes').select('at').where('emailHash', '=', digest(email)).orderBy('at').execute();
  },
} satisfies Record<string, Section>;
