export {};

declare module '@/server/core/db/tables' {
  interface Tables {
    signInLinks: { tokenHash: string; userId: string; delivery: 'mailed' | 'printed'; expiresAt: string };
  }
}
