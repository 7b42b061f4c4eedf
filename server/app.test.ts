import { startServer } from './testing/server';
import { openShop } from './testing/shop';

let server, shop, part;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
  part = await shop.addPart();
});
afterAll(() => server.stop());

const send = (method, path, contentType, body, person = shop.admin) =>
  fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${person.token}`, 'content-type': contentType },
  });

const JSON_TYPE = 'application/json';
const MULTIPART = 'multipart/form-data; boundary=edge';
const FILE_START = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4';
const upload = (contentType, body) => send('POST', `/parts/${part.id}/media/drawing`, contentType, body);

test.each([
  ['malformed JSON', 400, () => send('POST', '/teams', JSON_TYPE, '{"name":')],
  ['a missing body', 422, () => send('POST', '/teams', JSON_TYPE, '')],
  ['too much JSON', 413, () => send('POST', '/teams', JSON_TYPE, JSON.stringify('x'.repeat(1_100_000)))],
  ['an unknown content type', 415, () => send('POST', '/teams', 'application/xml', '<team/>')],
  ['a badly escaped URL', 400, () => fetch(`${server.url}/teams/%E0%A4%A/changes`)],
  ['a URL too long to read', 400, () => fetch(`${server.url}/${'x'.repeat(20_000)}`)],
  ['an unknown address', 404, () => fetch(`${server.url}/nowhere`)],
  ['multipart with no boundary', 400, () => upload('multipart/form-data', FILE_START)],
  ['multipart that is cut short', 400, () => upload(MULTIPART, FILE_START)],
  ['multipart with no parts', 400, () => upload(MULTIPART, 'hello')],
])('%s gives a code and a message', async (_name, status, request) => {
  const response = await request();
  expect([response.status, await response.json()]).toEqual([
    status,
    { code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) },
  ]);
});

test('a call that takes no body accepts an empty JSON one', async () => {
  expect((await send('POST', '/auth/logout', JSON_TYPE, '', shop.teammate)).status).toBe(200);
});

test('security headers are sent, and none of them breaks plain HTTP', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('the OpenAPI document says which calls need a bearer token', async () => {
  const { components, paths } = await shop.member.get('/openapi.json');
  expect(components.securitySchemes.bearer).toEqual({ type: 'http', scheme: 'bearer' });
  expect(paths['/auth/login'].post.security).toEqual([]);
  expect(paths['/teams/{id}/writes'].post).toMatchObject({
    security: [{ bearer: [] }],
    description: 'Lowest role: member.',
  });
});
