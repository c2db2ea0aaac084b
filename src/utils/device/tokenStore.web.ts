// Browsers have no keychain. The page's content security policy keeps other scripts away from this storage.

export async function loadToken(slot: string = 'session'): Promise<string | null> {
  return localStorage.getItem(`${slot}Token`);
}

export async function saveToken(token: string | null, slot: string = 'session'): Promise<void> {
  if (token) localStorage.setItem(`${slot}Token`, token);
  else localStorage.removeItem(`${slot}Token`);
}
