export const ALIAS: RegExp;
export const ALIAS_TARGET: string;
