export const TEST_LOCALE: Record<'TZ' | 'LC_ALL' | 'LANGUAGE', string>;
