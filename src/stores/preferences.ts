import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { teamSchema } from '@/domain/teams/teams';
import { parseJson } from '../lib/json';
import { randomUuid } from '../sync/support';

const openTeamSchema = teamSchema.pick({ id: true, name: true, number: true });
export type OpenTeam = z.infer<typeof openTeamSchema>;

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  serverUrl: z.string().catch(''),
  /** See `deviceId`. */
  deviceId: z.string().catch(''),
  /** The team to reopen, and whose it is. */
  lastTeam: openTeamSchema.extend({ userId: z.string() }).nullable().catch(null),
  /** Remembered filters and toggles: see `useRemembered`. */
  choices: z.record(z.string(), z.string().nullable()).catch({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const KEY = 'preferences';

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  const saved = parseJson(preferencesSchema, await AsyncStorage.getItem(KEY).catch(() => null));
  if (saved) usePreferences.setState(saved);
}

/** Takes effect even when it can't be saved: nothing here is worth interrupting someone for. */
export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  AsyncStorage.setItem(KEY, JSON.stringify(usePreferences.getState())).catch(() => {});
}

/** Sent with each sign-in, so that a server knows the devices on which an account has signed in before. */
export function deviceId(): string {
  if (!usePreferences.getState().deviceId) setPreferences({ deviceId: randomUuid(Math.random) });
  return usePreferences.getState().deviceId;
}
