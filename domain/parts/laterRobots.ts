import { z } from 'zod';
import type { Robot } from './robots';

/** `past` adds to the inactive robots those of earlier seasons, which a team may never have switched off. */
export const laterRobotsSchema = z.enum(['inactive', 'past'], 'later must be inactive or past.');
export type LaterRobots = z.infer<typeof laterRobotsSchema>;

/** The ids of the robots that a device can start without, the likeliest to be needed first. */
export function robotsForLater(robots: readonly Robot[], later: LaterRobots): string[] {
  const latestSeason = Math.max(...robots.filter(({ active }) => active).map(({ season }) => season));
  return robots
    .filter(({ active, season }) => !active || (later === 'past' && season < latestSeason))
    .sort((a, b) => Number(b.active) - Number(a.active) || b.season - a.season)
    .map(({ id }) => id);
}
