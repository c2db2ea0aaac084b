import type { Settings } from '#server/settings';
import { operatorContact, operatorDetails } from './parts';

export function imprintText(settings: Settings): string {
  return `
## Who runs this marketplace

${operatorDetails(settings)}

## Contact

Members, visitors and authorities can write to ${operatorContact(settings)}.

To tell us of an illegal or false ad, choose Report on its page. You need no account for that.

Each ad comes from the member who is named on it. See the [terms](/terms) and the [privacy notice](/privacy).
`;
}
