import { notificationCalls } from '@/domain/api/notifications';
import type { Send, ServerClock } from './client';
import { Diary } from './diary';
import { importRobot } from './importRobot';
import { addShopWork } from './shopWork';
import { addStock } from './stockroom';
import { openWorkshop, type Workshop } from './workshop';

const LEFT_UNREAD = 2;

/** Makes the sample team through the same routes that the app calls. Everyone in it gets this password. */
export async function seedSampleTeam(send: Send, clock: ServerClock, password: string): Promise<void> {
  const diary = new Diary(clock);
  const workshop = await openWorkshop(send, clock, password);
  const parts = await importRobot(workshop);
  addShopWork(diary, workshop, parts);
  await addStock(diary, workshop, parts);
  await diary.play();
  await readOldNotifications(workshop);
}

async function readOldNotifications({ people }: Workshop): Promise<void> {
  for (const { client } of Object.values(people)) {
    const { notifications } = await client.call(notificationCalls.feed, {});
    const lastRead = notifications.at(-1 - LEFT_UNREAD);
    if (lastRead) await client.call(notificationCalls.markRead, { body: { upTo: lastRead.id } });
  }
}
