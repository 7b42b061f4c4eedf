export {};

declare module '@/server/core/db/tables' {
  interface Tables {
    /** A key is never reused, so its bytes can be cached for good. */
    media: { id: string; teamId: string; contentType: string; bytes: Buffer };
  }
}
