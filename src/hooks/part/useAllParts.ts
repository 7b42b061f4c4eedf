import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { currentView, useTeam } from '@/src/stores/team';
import type { TeamView } from '@/src/sync/teamView';
import { useLagging } from '../useLagging';

const allParts = (): TeamView['parts'] => currentView().parts;

/** Every part, for totals and lists: a frame behind, since going through thousands mustn't delay a tap. */
export const useAllParts = (): TeamView['parts'] =>
  useLagging(useTeam, allParts, useContext(NavigationContext));
