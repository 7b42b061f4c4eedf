export {};

declare module '@/server/core/db/tables' {
  interface Tables {
    /** A key is never reused, so its bytes can be cached for good. */
    media: {
      id: string;
      teamId: string;
      partId: string | null;
      contentType: string;
      size: number;
      /** Whose limit it counts towards. Null for a file from cloud CAD. */
      uploadedBy: string | null;
      /** Set on a drawing until its pages have been tried. */
      undrawnSince: string | null;
    };
    /** Has its file's id. Deleting the file, its part or its team only clears `mediaId`, and leaves the bytes to the sweep. */
    mediaContents: { id: string; mediaId: string | null };
    mediaChunks: { contentsId: string; position: number; bytes: Buffer };
  }
}
