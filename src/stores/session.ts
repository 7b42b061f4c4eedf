import { create } from 'zustand';
import type { User } from '@/domain/teams/accounts';

interface SessionState {
  /** False until the keychain has answered. */
  restored: boolean;
  user: User | null;
  /** The server ended the last session, rather than its user. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ restored: false, user: null, expired: false }));
