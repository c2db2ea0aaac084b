import { config } from 'zod';

// Otherwise zod tries out eval, which the page's content security policy refuses.
config({ jitless: true });
