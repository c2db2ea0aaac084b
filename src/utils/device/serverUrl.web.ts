export const serverUrl: string = window.location.origin;
