import { RECEIVED_STEP, type Classification } from '@/domain/parts/parts';
import type { Shape } from '../media/geometry';
import type { Colour } from '../media/thumbnail';
import { RECIPES, STEEL, type Person, type SampleStep } from './team';

export interface SamplePart {
  name: string;
  quantity: number;
  classification: Classification;
  shape: Shape;
  colour: Colour;
  material?: string;
  vendor?: string;
  sku?: string;
  steps: SampleStep[];
  /** Who does each step. The last does the rest, and with nobody the part is unclaimed. */
  crew: Person[];
  stepsDone: number;
  priority?: number;
  blocked?: boolean;
  /** How many the team has of a bought part. */
  inStock?: number;
}

type Differences = Partial<SamplePart>;

export function made(
  name: string,
  quantity: number,
  recipe: keyof typeof RECIPES,
  shape: Shape,
  crew: Person[] = [],
  stepsDone = 0,
  differences: Differences = {},
): SamplePart {
  return {
    name,
    quantity,
    classification: 'custom',
    shape,
    ...RECIPES[recipe],
    crew,
    stepsDone,
    ...differences,
  };
}

/** Received once there are enough in stock. */
export function bought(
  name: string,
  quantity: number,
  [vendor, sku]: [string, string?],
  shape: Shape,
  inStock: number,
  differences: Differences = {},
): SamplePart {
  const steps = [{ name: RECEIVED_STEP, wait: 0 }];
  const stepsDone = inStock >= quantity ? 1 : 0;
  return {
    name,
    quantity,
    classification: 'cots',
    vendor,
    sku,
    shape,
    colour: STEEL,
    steps,
    crew: [],
    stepsDone,
    inStock,
    ...differences,
  };
}

export const HARDWARE: Differences = { classification: 'hardware', steps: [], stepsDone: 0 };

export interface SampleSubsystem {
  name: string;
  /** The middle of its part numbers. */
  code: string;
  designer: Person;
  /** The shop session in which its steps were planned. */
  plannedIn: number;
  parts: SamplePart[];
}
