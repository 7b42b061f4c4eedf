import { randomUUID } from 'node:crypto';
import { chunked, groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import { DAY_MS } from '@/domain/common/time';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { catalogItemId } from '@/server/features/catalog/identity';
import { byHand, NO_MATCH, replaceLinks } from '@/server/features/catalog/links';
import { fileForm } from '@/server/testing/people';
import { adjust, mark } from '@/server/testing/shop';

const SEASON_DAYS = 42;
const MACHINES = { Router: 'router', Deburr: 'other', Tap: 'mill' };

/** A third of the parts are bought, each its own inventory item. The catalog is ten times that. */
export const itemCountFor = (parts) => parts / 3;

export const listingAt = (index) => ({
  vendor: 'Acme',
  sku: `AC-${10_000 + index}`,
  name: `Bearing ${index}`,
});

export function catalogFile(parts) {
  const rows = Array.from({ length: itemCountFor(parts) * 10 }, (_, index) =>
    [...Object.values(listingAt(index)), '4.99'].join(),
  );
  return fileForm('catalog.csv', ['Vendor,SKU,Name,Price', ...rows].join('\n'));
}

export const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

async function sendWrites(person, team, writes) {
  let since;
  for (const batch of chunked(writes, LIMITS.writesPerRequest)) {
    const body = { sentAt: daysAgo(0), since, writes: batch };
    const { results, changes } = await person.post(`/teams/${team.id}/writes`, body);
    const refused = results.find(({ status }) => status !== 200);
    if (refused) throw new Error(refused.message);
    since = changes.cursor;
  }
}

/** Takes what `seedTeam` made six weeks on: half the steps done, bought parts linked, and some of them in stock. */
export async function playSeason({ context }, { team, admin, parts, steps }) {
  const teamPath = `/teams/${team.id}`;
  const bought = parts.filter((_, index) => index % 3 === 2);
  await admin.post(`${teamPath}/catalog/import`, catalogFile(parts.length));
  await writeTeam(context, team.id, async (tx) => {
    for (const [name, type] of Object.entries(MACHINES)) {
      const machine = { id: randomUUID(), teamId: team.id, name, type: type as any };
      await tx.db.insertInto('machines').values(machine).execute();
      const planned = { machineId: machine.id, createdAt: daysAgo(SEASON_DAYS) };
      await tx.db.updateTable('steps').set(planned).where('name', '=', name).execute();
    }
    const boughtIds = bought.map(({ id }) => id);
    await tx.db.updateTable('parts').set({ classification: 'cots' }).where('id', 'in', boughtIds).execute();
    const linkTo = (index) => byHand({ ...NO_MATCH, catalogItemId: catalogItemId(listingAt(index)) });
    await replaceLinks(tx, new Map(boughtIds.map((id, index) => [id, linkTo(index)])), 'matcher');
  });

  const marks = [...groupBy(steps, ({ partId }: any) => partId).values()].flatMap((onPart, index) =>
    onPart.slice(0, (index + 1) % 4).map((step) => {
      const startedDaysAgo = 4 + ((index * 0.37) % (SEASON_DAYS - 5));
      return mark(step, { tappedAt: daysAgo(startedDaysAgo - step.order) });
    }),
  );
  const { items } = await admin.get(`${teamPath}/inventory`);
  await sendWrites(admin, team, [...marks, ...items.map((item, index) => adjust(item, 1 + (index % 5)))]);
  return { made: parts.filter((part) => !bought.includes(part)), bought, items };
}
