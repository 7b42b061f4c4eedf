import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { twelveParts } from './assemblies';
import { robotOf } from './robot';
import { startStandIn } from './standIn';

/** A server that talks to a stand-in with twelve parts in tab 1, and a team that has entered its key. */
export async function openCloudShop() {
  const standIn = await startStandIn();
  standIn.setAssembly(1, twelveParts());
  const server = await startServer({ onshapeStandInUrl: standIn.url });
  const shop = await openShop(server);
  const robot = robotOf(shop);
  await robot.saveKey();
  const close = async () => {
    await server.stop();
    await standIn.stop();
  };
  return { standIn, server, shop, robot, close };
}
