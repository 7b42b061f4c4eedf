import type { NotificationFeed } from '@/domain/teams/notifications';
import { buildApp } from '@/server/app';
import type { Context } from '@/server/core/context';
import { Diary } from './diary';
import { importRobot } from './importRobot';
import { addShopWork } from './shopWork';
import { addStock } from './stockroom';
import { openWorkshop, type Workshop } from './workshop';

const LEFT_UNREAD = 2;

/** Makes the sample team through the same routes that the app calls. Everyone in it gets this password. */
export async function seedSampleTeam(context: Context, password: string): Promise<void> {
  const diary = new Diary(context);
  const app = await buildApp(context);
  try {
    const workshop = await openWorkshop(app, context, password);
    const parts = await importRobot(workshop);
    addShopWork(diary, workshop, parts);
    await addStock(diary, workshop, parts);
    await diary.play();
    await readOldNotifications(workshop);
  } finally {
    await app.close();
  }
}

async function readOldNotifications({ people }: Workshop): Promise<void> {
  for (const { client } of Object.values(people)) {
    const { notifications } = await client.call<NotificationFeed>('GET', '/notifications');
    const lastRead = notifications.at(-1 - LEFT_UNREAD);
    if (lastRead) await client.call('POST', '/notifications/read', { upTo: lastRead.id });
  }
}
