import { z } from 'zod';
import { textField } from '../common/fields';

export const MACHINE_TYPES = ['router', 'mill', 'lathe', 'printer', 'other'] as const;
export const machineTypeSchema = z.enum(MACHINE_TYPES, 'Choose a machine type.');
export type MachineType = z.infer<typeof machineTypeSchema>;

export const MACHINE_TYPE_LABELS: Record<MachineType, string> = {
  router: 'Router',
  mill: 'Mill',
  lathe: 'Lathe',
  printer: '3D printer',
  other: 'Other',
};

export const newMachineSchema = z.object({ name: textField('Machine name'), type: machineTypeSchema });

/** `expected` is what the author saw. */
export const machineEditSchema = newMachineSchema
  .extend({ expected: newMachineSchema.partial() })
  .partial()
  .strict();
export type MachineEdit = z.infer<typeof machineEditSchema>;

export const machineSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  type: machineTypeSchema.catch('other'),
});
export type Machine = z.infer<typeof machineSchema>;
