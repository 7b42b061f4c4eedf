import { z } from 'zod';
import { cadLinkSchema } from '../cad/cadLinks';
import { catalogItemSchema, catalogLinkSchema } from '../inventory/catalog';
import { binSchema, inventoryItemSchema } from '../inventory/inventory';
import { machineSchema } from '../parts/machines';
import { partSchema } from '../parts/parts';
import { robotSchema, subsystemSchema } from '../parts/robots';
import { heldRoleSchema, isManager, type Role } from '../teams/roles';
import { memberSchema } from '../teams/teams';

/** Everything that a device keeps a copy of. Each record has an `id`. */
const collectionsSchema = z.object({
  members: z.array(memberSchema),
  robots: z.array(robotSchema),
  subsystems: z.array(subsystemSchema),
  machines: z.array(machineSchema),
  parts: z.array(partSchema),
  cadLinks: z.array(cadLinkSchema),
  inventoryItems: z.array(inventoryItemSchema),
  bins: z.array(binSchema),
  /** Only those that the inventory holds, which includes every linked one. */
  catalogItems: z.array(catalogItemSchema),
  catalogLinks: z.array(catalogLinkSchema),
});
export type Collections = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = Collections[Name][number];

export const COLLECTION_NAMES: CollectionName[] = collectionsSchema.keyof().options;

const MANAGERS_ONLY: CollectionName[] = ['inventoryItems', 'bins', 'catalogItems', 'catalogLinks'];

export const collectionsVisibleTo = (role: Role): CollectionName[] =>
  COLLECTION_NAMES.filter((name) => isManager(role) || !MANAGERS_ONLY.includes(name));

/** How many of a person's latest writes a full copy names. Far more than can be awaiting an answer. */
export const REMEMBERED_WRITES = 1000;

/** A collection with nothing new is left out. */
export const changesSchema = collectionsSchema.partial().extend({
  cursor: z.string(),
  /** This is the whole team: drop whatever was held before. */
  reset: z.boolean(),
  role: heldRoleSchema,
  serverTime: z.string(),
  /** Ids, by collection. */
  removed: z.record(z.string(), z.array(z.string())).optional(),
  /** On a whole copy: the robots whose records were left for later, in the order to fetch them. */
  pendingRobots: z.array(z.string()).optional(),
  /** The caller's writes whose outcome these changes already include. */
  includedWrites: z.array(z.string()),
});
export type Changes = z.infer<typeof changesSchema>;
