import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Analytics, DayRange } from '@/domain/analytics/analytics';
import { analyticsCalls } from '@/domain/api/analytics';
import { useRead } from '../api/useRead';

/** In this device's calendar days. Read again on each return to the screen, which stays mounted in its tab. */
export function useAnalytics(robotId: string, range: DayRange): UseQueryResult<Analytics> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = useRead(analyticsCalls.read, { params: { id: robotId }, query: { ...range, timeZone } });
  const { refetch } = query;
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return query;
}
