import { tabUrl } from '@/server/features/cad/testing/assemblies';

export async function planningStory({ call, team, robot, round }) {
  const machine = await call('POST /teams/:id/machines', [team], { name: `Lathe ${round}`, type: 'lathe' });
  await call('PATCH /machines/:id', [machine], { type: 'mill' });
  await call('PATCH /robots/:id', [robot], { name: `Bench Robot ${round}` });
  const fields = { name: 'Shaft', partNumber: `NEW-${round}`, quantity: 1, classification: 'custom' };
  const added = await call('POST /robots/:id/parts', [robot], { ...fields, subsystem: 'Intake' });
  await call('PATCH /parts/:id', [added], {
    name: 'Hex shaft',
    steps: [{ name: 'Turn', machineId: machine.id }],
  });
  await call('PUT /parts/:id/drawing-url', [added], { url: tabUrl(2) });
  await call('DELETE /machines/:id', [machine]);
  await call('PATCH /parts/:id (to another subsystem)', [added], { subsystem: 'Spares' });
  await call('DELETE /parts/:id', [added]);

  const mistake = await call('POST /teams/:id/robots', [team], { name: 'Mistake', season: 2027 });
  await call('POST /robots/:id/parts', [mistake], { ...fields, subsystem: 'Intake' });
  await call('DELETE /robots/:id', [mistake]);
}
