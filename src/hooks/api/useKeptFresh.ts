import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const EVERY_MS = 5000;

/** Repeats an online read while its screen is in view, for lists that other people change. */
export function useKeptFresh({ refetch }: Pick<UseQueryResult, 'refetch'>, enabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') void refetch({ cancelRefetch: false });
      }, EVERY_MS);
      return () => clearInterval(timer);
    }, [refetch, enabled]),
  );
}
