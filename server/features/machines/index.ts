import type { Feature } from '@/server/core/features';
import { loadMachines } from './load';
import { machineRoutes } from './routes';

export const machinesFeature: Feature = {
  routes: machineRoutes,
  collections: { machines: { load: loadMachines, madeFrom: [{ table: 'machines', recordId: 'id' }] } },
};
