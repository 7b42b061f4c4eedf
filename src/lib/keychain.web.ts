const KEY = 'session';

export const keychain = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (value: string): Promise<void> => localStorage.setItem(KEY, value),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};

// Signing in or out in one tab does so in all, or a shared tablet would keep the last person's open.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) window.location.reload();
});
