import { z } from 'zod';
import { naturalOrder } from '../common/collections';
import { textField, wholeNumberField } from '../common/fields';

export const newRobotSchema = z.object({
  name: textField('Robot name'),
  season: wholeNumberField('Season', 1992, 2100),
});

export const robotFieldsSchema = newRobotSchema.extend({ active: z.boolean() });

/** `expected` is what the author saw. */
export const robotEditSchema = robotFieldsSchema.extend({ expected: robotFieldsSchema.partial() }).partial();

export const robotSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  season: z.number(),
  active: z.boolean(),
});
export type Robot = z.infer<typeof robotSchema>;

export const subsystemSchema = z.object({
  id: z.string(),
  robotId: z.string(),
  name: z.string(),
  cadElementId: z.string().nullable(),
});
export type Subsystem = z.infer<typeof subsystemSchema>;

/** The robot that a team most likely means comes first: active, then newest. */
export function compareRobots(a: Robot, b: Robot): number {
  return Number(b.active) - Number(a.active) || b.season - a.season || naturalOrder.compare(a.name, b.name);
}
