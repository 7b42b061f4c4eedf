import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { RELEASE } from '@/domain/common/release';
import type { App } from './types';

/** Serves /openapi.json, made from the schema and access rule of every route added after this. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Robot Parts', version: RELEASE, description: 'Every error is `{code, message}`.' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      const security = access === 'anyone' ? [] : [{ bearer: [] }];
      const description = typeof access === 'object' ? `Lowest role: ${access.role}.` : undefined;
      return { url, schema: { description, ...schema, security } };
    },
  });
  app.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () => app.swagger());
}
