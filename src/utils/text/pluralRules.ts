// Node and browsers have Intl.PluralRules. The twin of this file gives it to a phone.
export {};
