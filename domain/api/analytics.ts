import { analyticsQuerySchema, analyticsSchema } from '../analytics/analytics';
import type { Call } from './call';

export const analyticsCalls = {
  read: { method: 'GET', path: '/robots/:id/analytics', query: analyticsQuerySchema, reply: analyticsSchema },
} as const satisfies Record<string, Call>;
