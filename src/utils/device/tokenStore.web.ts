// Browsers have no keychain. The page's content security policy keeps other scripts away from this storage.
const KEY = 'sessionToken';

export async function loadToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
