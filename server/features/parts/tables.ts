import type { Generated } from 'kysely';
import type { MachineType } from '@/domain/parts/machines';
import type { Classification } from '@/domain/parts/parts';
import type { Flag } from '@/server/core/db/tables';

export interface PartTables {
  robots: { id: string; teamId: string; name: string; season: number; active: Flag; createdAt: string };
  subsystems: { id: string; teamId: string; robotId: string; name: string; cadElementId: string | null };
  machines: {
    id: string;
    teamId: string;
    name: string;
    type: MachineType;
    /** A deleted machine's row stays, so that history can still name it. */
    removedAt: string | null;
  };
  parts: {
    id: string;
    teamId: string;
    robotId: string;
    subsystemId: string;
    subsystemIds: string;
    cadPartId: string | null;
    name: string;
    partNumber: string;
    partNumberKey: string;
    description: string | null;
    vendor: string | null;
    material: string | null;
    quantity: number;
    classification: Classification;
    priority: number;
    blocked: Generated<Flag>;
    designerId: string | null;
    fabricatorId: string | null;
    thumbnailKey: string | null;
    drawingKey: string | null;
    cadFileKey: string | null;
    drawingUrl: string | null;
    inCloudCad: Generated<Flag>;
    removedFromCad: Generated<Flag>;
    cadName: string | null;
    cadPartNumber: string | null;
    cadMaterial: string | null;
    cadQuantity: number | null;
    cadClassification: Classification | null;
    /** The `CadField`s that were edited in the app, which a sync leaves alone. */
    editedFields: Generated<string>;
    stepsVersion: Generated<number>;
    createdAt: string;
    updatedAt: string;
  };
  steps: {
    id: string;
    teamId: string;
    partId: string;
    order: number;
    name: string;
    machineId: string | null;
    assigneeId: string | null;
    designerId: string | null;
    doneBy: string | null;
    doneAt: string | null;
    completionId: string | null;
    undoCount: Generated<number>;
    createdAt: string;
    /** A step taken off its part keeps its row and history. */
    removedAt: string | null;
    /** Taken off by a change to or from COTS, and put back when that is reversed. */
    shelved: Generated<Flag>;
  };
  /** Every mark, undone or not. `round` is the step's `undoCount` when it was made. */
  completions: {
    stepId: string;
    round: number;
    id: string;
    teamId: string;
    machineId: string | null;
    doneBy: string | null;
    doneAt: string;
    undoId: string | null;
    undoneBy: string | null;
    undoneAt: string | null;
  };
  /** A key is never reused, so its bytes can be cached for good. */
  media: { id: string; teamId: string; contentType: string; bytes: Buffer };
}
