// Written by web/catalogues.mts.
declare module 'virtual:catalogues' {
  export const names: Record<string, string>;
  export const parts: Record<string, Record<string, () => Promise<{ default: object }>>>;
}
