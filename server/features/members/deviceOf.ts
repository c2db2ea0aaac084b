import Bowser from 'bowser';
import type { Row } from '#server/infra/db/schema';

/** What React Native's own requests say on each system. */
const APPS = { Android: /^okhttp\//, iOS: /CFNetwork\/.* Darwin\// };
const LONGEST_AGENT = 500;
const LONGEST_NAME = 40;

/** Enough for a member to tell their devices apart, and no more. */
export function deviceOf(userAgent: string = ''): Pick<Row<'sessions'>, 'browser' | 'system'> {
  const [app] = Object.entries(APPS).find(([, agent]) => agent.test(userAgent)) ?? [];
  if (app || !userAgent) return { browser: null, system: app ?? null };
  const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_AGENT));
  return { browser: browser.name?.slice(0, LONGEST_NAME) || null, system: os.name || null };
}
