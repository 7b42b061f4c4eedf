import { myTeamsSchema, type MyTeams } from '@/domain/teams/teams';
import { parseJson } from '../lib/json';
import { mediaFiles } from '../lib/mediaFiles';
import { copyStorage } from '../lib/storage';
import { accountPrefix } from '../sync/accountSync';

// Beside the teams' copies, so that signing out wipes it with them.
const keyOf = (userId: string): string => `${accountPrefix(userId)}teams`;

/** The list as it last was, so that teams can be switched offline. */
export async function loadSavedTeams(userId: string): Promise<MyTeams | null> {
  return parseJson(myTeamsSchema, await copyStorage.get(keyOf(userId))) ?? null;
}

/** Also wipes any team that has dropped off the list: only the open team hears of a removal by itself. */
export async function saveTeams(userId: string, list: MyTeams): Promise<void> {
  const before = await loadSavedTeams(userId);
  for (const { id } of before?.teams ?? []) {
    if (list.teams.some((team) => team.id === id)) continue;
    for (const store of [copyStorage, mediaFiles])
      await store.remove(await store.keys(`${accountPrefix(userId)}${id}/`));
  }
  await copyStorage.set(keyOf(userId), JSON.stringify(list));
}
