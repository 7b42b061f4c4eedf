import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { isPanelPath } from '@/domain/cad/panel';
import { notFound } from './refusal';
import type { App } from './types';

const open = { config: { access: 'anyone' }, schema: { hide: true } } as const;

/** Serves the web build under /app/. Its files are compressed at build time. */
export async function webAppRoutes(app: App, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, { root: webRoot, serve: false, preCompressed: true });

  app.get('/', open, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('There is no such file.');
    // Bundles and assets carry a hash in their names; any path without an extension is a screen.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (isPanelPath(`/app/${path}`)) allowCloudCadToFrame(reply);
    // So that it can answer for `/` too, with no network.
    if (path === 'service-worker.js') void reply.header('service-worker-allowed', '/');
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}

/** Loosens only the framing rule of the headers that every reply has by now. */
function allowCloudCadToFrame({ raw }: FastifyReply): void {
  const policy = String(raw.getHeader('content-security-policy'));
  raw.setHeader(
    'content-security-policy',
    policy.replace(/frame-ancestors [^;]*/, 'frame-ancestors https://*.onshape.com'),
  );
  raw.removeHeader('x-frame-options');
}
