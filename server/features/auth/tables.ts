export {};

declare module '@/server/core/db/tables' {
  interface Tables {
    signInLinks: {
      tokenHash: string;
      userId: string;
      delivery: 'mailed' | 'printed' | 'fromAdmin';
      /** The team whose admin made it. */
      teamId: string | null;
      madeBy: string | null;
      expiresAt: string;
    };
    knownDevices: { userId: string; deviceHash: string; signedInAt: string };
  }
}
