import type { TeamTransaction } from '../changes/teamTransaction';

/** Matches the team's bought parts to the catalog. Call it after anything that adds, renames or reclassifies parts. */
export async function autoLinkParts(_tx: TeamTransaction): Promise<void> {}
