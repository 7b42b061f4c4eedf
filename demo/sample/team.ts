import type { MachineType } from '@/domain/parts/machines';
import type { Role } from '@/domain/teams/roles';
import type { Colour } from '../media/thumbnail';

export const TEAM = { name: 'Copper Foxes', number: 9990 };
export const ROBOT_NAME = 'Kestrel';

export const PEOPLE = {
  dana: { displayName: 'Dana Whitfield', role: 'admin' },
  marcus: { displayName: 'Marcus Hale', role: 'mentor' },
  maya: { displayName: 'Maya Okafor', role: 'member' },
  leo: { displayName: 'Leo Tran', role: 'member' },
  priya: { displayName: 'Priya Raman', role: 'member' },
  jonas: { displayName: 'Jonas Berg', role: 'member' },
  sofia: { displayName: 'Sofia Alvarez', role: 'member' },
} satisfies Record<string, { displayName: string; role: Role }>;
export type Person = keyof typeof PEOPLE;

/** The sign-ins that the demo prints. */
export const HOSTS: Person[] = ['dana', 'maya', 'leo'];

export const emailOf = (person: Person): string => `${person}@example.org`;

export const MACHINES = {
  router: { name: 'CNC router', type: 'router' },
  mill: { name: 'Knee mill', type: 'mill' },
  lathe: { name: 'Bench lathe', type: 'lathe' },
  printer: { name: 'Printer 1', type: 'printer' },
  saw: { name: 'Band saw', type: 'other' },
} satisfies Record<string, { name: string; type: MachineType }>;
export type MachineName = keyof typeof MACHINES;

export interface SampleStep {
  name: string;
  machine?: MachineName;
  /** How long it typically follows the step before, in shop sessions. */
  wait: number;
}

export interface Recipe {
  material: string;
  colour: Colour;
  steps: SampleStep[];
}

export const ALUMINUM: Colour = [196, 203, 212];
export const STEEL: Colour = [142, 150, 162];
const COPPER: Colour = [226, 138, 78];

const step = (name: string, wait: number, machine?: MachineName): SampleStep => ({ name, wait, machine });
const ROUT = step('Rout', 0, 'router');
const SAW = step('Cut to length', 0, 'saw');
const DEBURR = step('Deburr', 0.3);
const TAP = step('Tap', 1);

export const RECIPES = {
  plate: { material: '6061-T6 aluminum', colour: ALUMINUM, steps: [ROUT, DEBURR, TAP] },
  coated: { material: '6061-T6 aluminum', colour: COPPER, steps: [ROUT, DEBURR, step('Powder coat', 2)] },
  clear: { material: 'Polycarbonate', colour: [150, 205, 232], steps: [ROUT, DEBURR] },
  tube: {
    material: '6061-T6 aluminum',
    colour: ALUMINUM,
    steps: [SAW, step('Drill holes', 1.4, 'mill'), DEBURR],
  },
  shaft: {
    material: '7075 aluminum',
    colour: STEEL,
    steps: [SAW, step('Face and groove', 0.7, 'lathe'), TAP],
  },
  turned: { material: '6061-T6 aluminum', colour: ALUMINUM, steps: [SAW, step('Turn', 0.7, 'lathe')] },
  milled: { material: '7075 aluminum', colour: ALUMINUM, steps: [SAW, step('Mill', 2, 'mill'), DEBURR, TAP] },
  printed: {
    material: 'PETG',
    colour: [245, 170, 60],
    steps: [step('Print', 0, 'printer'), step('Remove supports', 1)],
  },
} satisfies Record<string, Recipe>;
