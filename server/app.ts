import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { NO_SUCH_CALL, RELEASE_HEADER } from '@/domain/api/errors';
import { RELEASE } from '@/domain/common/release';
import { syncRoutes } from '@/server/core/changes/routes';
import type { Context } from '@/server/core/context';
import { Features } from '@/server/core/features';
import { lookAfterHost } from '@/server/core/host/health';
import { guardRoutes } from '@/server/core/http/access';
import { JSON_BODY_BYTES, refuseConnection, sendError } from '@/server/core/http/errors';
import { describeApi } from '@/server/core/http/openApi';
import { notFound } from '@/server/core/http/refusal';
import { Routes } from '@/server/core/http/routes';
import type { App } from '@/server/core/http/types';
import { webAppRoutes } from '@/server/core/http/webApp';
import { analyticsFeature } from '@/server/features/analytics';
import { authFeature } from '@/server/features/auth';
import { cadFeature } from '@/server/features/cad';
import { catalogFeature } from '@/server/features/catalog';
import { inventoryFeature } from '@/server/features/inventory';
import { machinesFeature } from '@/server/features/machines';
import { mediaFeature } from '@/server/features/media';
import { notificationsFeature } from '@/server/features/notifications';
import { partsFeature } from '@/server/features/parts';
import { robotsFeature } from '@/server/features/robots';
import { teamsFeature } from '@/server/features/teams';
import { workFeature } from '@/server/features/work';

/** The one place that knows every feature. */
export const allFeatures = (): Features =>
  new Features([
    authFeature,
    teamsFeature,
    notificationsFeature,
    robotsFeature,
    machinesFeature,
    partsFeature,
    workFeature,
    mediaFeature,
    cadFeature,
    inventoryFeature,
    catalogFeature,
    analyticsFeature,
  ]);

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
    throw notFound(NO_SUCH_CALL);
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
  app.addHook('onRequest', async (_request, reply) => void reply.header(RELEASE_HEADER, RELEASE));
  guardRoutes(app, context);
  await describeApi(app);

  lookAfterHost(app, context);
  const routes = new Routes(app, context);
  syncRoutes(routes, context);
  for (const feature of context.features.all) feature.routes(routes, context);
  if (settings.webRoot) await webAppRoutes(app, settings.webRoot);
  return app;
}
