// Browsers have no keychain. The server's content security policy keeps other scripts off the page.
const TOKEN_KEY = 'freguesia.token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
