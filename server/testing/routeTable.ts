import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startServer } from './server';

/** Starts a server, and lists its routes. Unlike /openapi.json, this also hears of the hidden ones. */
export async function startServerWithRoutes(settings) {
  const routes = [];
  const recordRoutes = ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url, config }) => {
      for (const verb of [method].flat().filter((name) => name !== 'HEAD'))
        routes.push({ name: `${verb} ${url}`, verb, url, access: config?.access });
    });
  subscribe('fastify.initialization', recordRoutes);
  const server = await startServer(settings).finally(() =>
    unsubscribe('fastify.initialization', recordRoutes),
  );
  return { server, routes };
}
