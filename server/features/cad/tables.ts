import type { Generated } from 'kysely';
import type { CadLink } from '@/domain/cad/cadLinks';
import type { MediaKind } from '@/domain/parts/media';
import type { Flag } from '@/server/core/db/tables';

declare module '@/server/core/db/tables' {
  interface Tables {
    cadLinks: Omit<CadLink, 'kind' | 'partCount' | 'lastSyncResult' | 'lastSyncParts' | 'wouldRemove'> & {
      teamId: string;
      /** Where links disagree about a part, the lowest position wins. */
      position: number;
      /** Null for an uploaded file. */
      url: string | null;
      /** Where parts outside any assembly go. It outlasts a file's name, which changes with each export. */
      looseSubsystem: string | null;
      /** A hash of the last BOM imported; null until there has been one. */
      fingerprint: string | null;
      partCount: Generated<number>;
      lastSyncResult: string | null;
      lastSyncParts: string | null;
      /** The `ColumnChoices` made for its files. */
      columnChoices: string | null;
      /** A `HeldSync`, while it waits for an answer. */
      heldSync: string | null;
      /** The running sync, which holds the link for as long as its process renews the lease. */
      syncId: string | null;
      leaseUntil: string | null;
    };
    /** What one link says about one part, as a `BomPart`. It is kept when the part leaves, to know it again. */
    cadShares: { linkId: string; partId: string; present: Flag; listing: string };
    cadKeys: {
      teamId: string;
      sealed: string;
      savedBy: string;
      savedAt: string;
      /** Thumbnails and files wait until then, because the service turned this key away. */
      pausedUntil: string | null;
    };
    cadCalls: { teamId: string; day: string; calls: number };
    /** Marks a part's file as fetched and not uploaded. `source` names the model or drawing that it shows. */
    cadMedia: {
      mediaId: string;
      partId: string;
      kind: MediaKind;
      source: string;
      /** A drawing's own version, where cloud CAD told it. */
      revision: string | null;
    };
    cadExportFailures: {
      partId: string;
      teamId: string;
      kind: MediaKind;
      source: string;
      message: string;
      retryAt: string;
    };
    cadThumbnailTries: { partId: string; teamId: string; source: string; triedAt: string };
  }
}
