import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { analyticsSchema, type Analytics, type DayRange } from '@/domain/analytics/analytics';
import { useRead } from '../server/useRead';

/** In this device's calendar days. Read again on each return to the screen, which stays mounted in its tab. */
export function useAnalytics(robotId: string, range: DayRange): UseQueryResult<Analytics> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = useRead(`/robots/${robotId}/analytics`, analyticsSchema, { ...range, timeZone });
  const { refetch } = query;
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return query;
}
