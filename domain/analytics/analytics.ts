import { z } from 'zod';
import { isTimeZone } from '../common/wording';
import { MACHINE_TYPE_LABELS, machineTypeSchema, type MachineType } from '../parts/machines';
import { countDays } from './days';

export const MAX_RANGE_DAYS = 366;

export const NO_MACHINE = 'No machine';

const dayField = (label: string): z.ZodType<string, string> =>
  z
    .string(`${label} is required.`)
    .trim()
    .pipe(z.iso.date(`${label} must be a date written like 2027-01-09.`))
    .pipe(
      z
        .string()
        .refine((day) => day >= '1992' && day < '2101', `${label} must be in a year from 1992 to 2100.`),
    );

const bothDaysAreValid = ({ issues }: z.core.ParsePayload): boolean => issues.length === 0;

/** Both days are in the range. */
export const dayRangeSchema = z
  .object({ from: dayField('From'), to: dayField('To') })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'To can’t be before From.',
    when: bothDaysAreValid,
  })
  .refine(({ from, to }) => countDays(from, to) <= MAX_RANGE_DAYS, {
    path: ['to'],
    error: `A range can be up to ${MAX_RANGE_DAYS} days.`,
    when: bothDaysAreValid,
  });
export type DayRange = z.infer<typeof dayRangeSchema>;

const TIME_ZONE_MESSAGE = 'The time zone must be an IANA name, such as America/Chicago.';

export const analyticsQuerySchema = dayRangeSchema.safeExtend({
  timeZone: z.string(TIME_ZONE_MESSAGE).refine(isTimeZone, TIME_ZONE_MESSAGE),
});
export type AnalyticsQuery = z.infer<typeof analyticsQuerySchema>;

/** `id` is null for deleted accounts, and for steps with no machine. */
const tallySchema = z.object({ id: z.string().nullable(), name: z.string(), steps: z.number() });
export type Tally = z.infer<typeof tallySchema>;

const medianTimeSchema = z.object({ medianMs: z.number(), steps: z.number() });
export type MedianTime = z.infer<typeof medianTimeSchema>;

export const analyticsSchema = z.object({
  /** At the end of each day, up to today. */
  burndown: z.array(z.object({ day: z.string(), remaining: z.number(), done: z.number() })),
  cycleTimes: z.array(medianTimeSchema.extend({ type: machineTypeSchema.nullable().catch('other') })),
  /** The wait for vendors, which is in no cycle time. */
  received: medianTimeSchema.nullable().default(null),
  byMember: z.array(tallySchema),
  byMachine: z.array(tallySchema),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const processLabel = (type: MachineType | null): string =>
  type ? MACHINE_TYPE_LABELS[type] : NO_MACHINE;

/** "45 min", "2 h 30 min", "3 d 4 h" */
export function describeDuration(ms: number): string {
  const both = (large: string, small: number, unit: string): string =>
    small > 0 ? `${large} ${small} ${unit}` : large;
  const minutes = Math.round(ms / 60_000);
  if (minutes < 1) return 'under 1 min';
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return both(`${Math.floor(minutes / 60)} h`, minutes % 60, 'min');
  const hours = Math.round(minutes / 60);
  return both(`${Math.floor(hours / 24)} d`, hours % 24, 'h');
}
