import { assembly, bomOf, part, tabUrl } from '@/server/features/cad/testing/assemblies';
import { robotOf } from '@/server/features/cad/testing/robot';
import { KEY } from '@/server/features/cad/testing/standIn';
import { fileForm } from '@/server/testing/people';
import { catalogFile, listingAt } from '../season';

/** A robot's assemblies, in which every third part is in the catalog file. */
function assembliesOf(partCount, quantity = 1) {
  const partAt = (index) =>
    part(`Plate ${index}`, {
      quantity,
      ...(index % 3 === 2
        ? { partNumber: listingAt(index).sku, vendor: 'Acme' }
        : { partNumber: `27-P-${index}` }),
    });
  return Array.from({ length: 10 }, (_, group) =>
    assembly(
      `Subsystem ${group}`,
      Array.from({ length: partCount / 10 }, (_, index) => partAt(index * 10 + group)),
    ),
  );
}

export const bomText = (partCount, quantity = 1) => JSON.stringify(bomOf(assembliesOf(partCount, quantity)));

/** On a team of its own, since imported parts can't be deleted. */
export async function cadStory({ call, admin, standIn, size }) {
  const team = await call('POST /teams', [], { name: 'Import Team', number: 9998 });
  const robot = await call('POST /teams/:id/robots', [team], { name: 'From a file', season: 2027 });
  await call('POST /teams/:id/catalog/import', [team], catalogFile(size));
  await call('POST /robots/:id/cad-links/preview', [robot], fileForm('bom.json', bomText(size)));
  const link = await call(
    'POST /robots/:id/cad-links (BOM file)',
    [robot],
    fileForm('bom.json', bomText(size)),
  );
  await call(
    'POST /cad-links/:id/sync/preview (every part changed)',
    [link],
    fileForm('bom.json', bomText(size, 2)),
  );
  await call(
    'POST /cad-links/:id/sync (file, every part changed)',
    [link],
    fileForm('bom.json', bomText(size, 2)),
  );
  const partIds = (await robotOf({ admin, team, robot }).parts()).map(({ id }) => id);
  const edit = {
    classification: 'custom',
    fabricatorId: admin.id,
    steps: [{ name: 'Cut' }, { name: 'Tap' }],
  };
  await call('PATCH /robots/:id/parts (every part)', [robot], { partIds, edit });
  await call('DELETE /cad-links/:id', [link]);

  const cloudRobot = await admin.post(`/teams/${team.id}/robots`, { name: 'From the cloud', season: 2027 });
  const { settled, parts } = robotOf({ admin, team, robot: cloudRobot });
  const until = async (started) => {
    const { lastSyncError } = await settled(started);
    if (lastSyncError) throw new Error(lastSyncError);
  };
  standIn.setAssembly(1, assembliesOf(size));
  await call('PUT /teams/:id/cad-key', [team], KEY);
  const cloudLink = await call(
    'POST /robots/:id/cad-links (cloud, until synced)',
    [cloudRobot],
    { url: tabUrl(1) },
    { until },
  );
  await call('POST /cad-links/:id/sync (cloud, unchanged, until synced)', [cloudLink], {}, { until });
  const { arrived, release } = standIn.holdNext();
  await admin.post(`/cad-links/${cloudLink.id}/sync`);
  await arrived;
  await call('DELETE /cad-links/:id/sync', [cloudLink]);
  release();
  await call('POST /parts/:id/cad-media/:kind', [(await parts())[0], 'thumbnail']);
  await call('DELETE /teams/:id/cad-key', [team]);
}
