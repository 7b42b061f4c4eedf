import { z } from 'zod';
import { addNote } from './addNote';
import { adjustStock } from './adjustStock';
import { completeStep } from './completeStep';
import { countPieces } from './countPieces';
import type { Stamp, WriteKind } from './kind';
import { resolveNote } from './resolveNote';
import { undoStep } from './undoStep';

const KINDS = [completeStep, undoStep, countPieces, addNote, resolveNote, adjustStock];

export type Write = z.infer<(typeof KINDS)[number]['schema']>;

type Unstamped<Each> = Each extends Write ? Omit<Each, keyof Stamp> : never;
/** What a button asks for: a write, before the device has given it an id and a time. */
export type WriteRequest = Unstamped<Write>;

export const writeSchema: z.ZodType<Write> = z.union(KINDS.map(({ schema }) => schema));

const KINDS_BY_TYPE = Object.fromEntries(KINDS.map((kind) => [kind.type, kind]));

export const isKnownWriteType = (type: string): boolean => Object.hasOwn(KINDS_BY_TYPE, type);

export const kindOf = ({ type }: Pick<Write, 'type'>): WriteKind<Write, unknown, unknown> =>
  KINDS_BY_TYPE[type] as WriteKind<Write, unknown, unknown>;
