import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { syncRoutes } from '@/server/core/changes/routes';
import type { Context } from '@/server/core/context';
import { guardRoutes } from '@/server/core/http/access';
import { JSON_BODY_BYTES, refuseConnection, sendError } from '@/server/core/http/errors';
import { describeApi } from '@/server/core/http/openApi';
import { notFound } from '@/server/core/http/refusal';
import type { App } from '@/server/core/http/types';
import { webAppRoutes } from '@/server/core/http/webApp';
import { analyticsRoutes } from '@/server/features/analytics/routes';
import { authRoutes } from '@/server/features/auth/routes';
import { cadRoutes } from '@/server/features/cad/routes';
import { catalogRoutes } from '@/server/features/catalog/routes';
import { inventoryRoutes } from '@/server/features/inventory/routes';
import { machineRoutes } from '@/server/features/machines/routes';
import { mediaRoutes } from '@/server/features/media/routes';
import { notificationRoutes } from '@/server/features/notifications/routes';
import { partRoutes } from '@/server/features/parts/routes';
import { robotRoutes } from '@/server/features/robots/routes';
import { teamRoutes } from '@/server/features/teams/routes';

const FEATURES: ((app: App, context: Context) => void | Promise<void>)[] = [
  authRoutes,
  teamRoutes,
  notificationRoutes,
  robotRoutes,
  machineRoutes,
  partRoutes,
  mediaRoutes,
  cadRoutes,
  inventoryRoutes,
  catalogRoutes,
  analyticsRoutes,
  syncRoutes,
];

export async function buildApp(context: Context): Promise<App> {
  const { settings } = context;
  const app = Fastify({
    logger: {
      level: settings.logRequests ? 'info' : 'error',
      stream: settings.logStream,
      // No query, header or body: any of them can hold a secret.
      serializers: { req: ({ method, url }) => ({ method, url: url.split('?')[0] }) },
    },
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: JSON_BODY_BYTES,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
    // The database stays open until the last request is answered, so there is no need to turn any away.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients send this content type on every call, with a body or not.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  await app.register(helmet, {
    // The host's other sites, such as a school's, may not have HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      // A shop's server is often plain HTTP, where upgrading requests would blank the page.
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'blob:', 'data:'] },
    },
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false, syncThreshold: 8 * 1024 });
  await app.register(multipart);
  guardRoutes(app, context);
  await describeApi(app);

  app.get('/health', { config: { access: 'anyone' } }, () => ({ status: 'ok' }));
  for (const addRoutes of FEATURES) await addRoutes(app, context);
  if (settings.webRoot) await webAppRoutes(app, settings.webRoot);
  return app;
}
