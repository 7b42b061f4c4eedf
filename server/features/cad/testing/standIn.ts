import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';
import { bomOf, DOCUMENT, tabId } from './assemblies';

export const KEY = { accessKey: 'standInAccessKey', secretKey: 'standInSecretKey0123456789' };
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const TAB = '/d/[0-9a-f]{24}/[wvm]/[0-9a-f]{24}/e/([^/]+)';

/**
 * Answers on loopback as Onshape's API is documented to, and only to calls signed with `KEY`. It shows that
 * the client does what the documents say, not that the live service agrees.
 */
export async function startStandIn() {
  const boms = new Map();
  const exports = [];
  const nonces = new Set();
  const intercepts = [];
  const calls = [];
  const revisions = new Map(Array.from({ length: 10 }, (_, tab) => [tabId(tab), 1]));

  function isSigned({ method, url, headers }) {
    const [path, query = ''] = url.split('?');
    const nonce = headers['on-nonce'] ?? '';
    const signed = `${method}\n${nonce}\n${headers.date}\n${headers['content-type']}\n${path}\n${query}\n`;
    const signature = createHmac('sha256', KEY.secretKey).update(signed.toLowerCase()).digest('base64');
    const isFresh = /^[a-z0-9]{16,}$/i.test(nonce) && !nonces.has(nonce);
    nonces.add(nonce);
    const isRecent = Math.abs(Date.parse(headers.date) - Date.now()) < 300_000;
    return isFresh && isRecent && headers.authorization === `On ${KEY.accessKey}:HmacSHA256:${signature}`;
  }

  /** Returns JSON, bytes, a redirect or a status. */
  function answer({ path, query, body }) {
    const match = (pattern) => new RegExp(`^/api/v16${pattern}$`).exec(path);
    let found;
    // A part in another document is reached only through the robot's.
    const isReachable = path.includes(`/d/${DOCUMENT}/`) || (body || query).linkDocumentId === DOCUMENT;
    if (match('/documents/d/[0-9a-f]{24}/w/[0-9a-f]{24}/elements')) {
      return [...revisions].map(([id, revision]) => ({ id, microversionId: `m${revision}` }));
    }
    if ((found = match(`/assemblies${TAB}/bom`))) {
      const isWhole = ['indented', 'multiLevel', 'generateIfAbsent'].every((name) => query[name] === 'true');
      return (isWhole && boms.get(found[1])) || 404;
    }
    if (match(`/(parts${TAB}/partid/[^/]+|assemblies${TAB})/shadedviews`)) {
      return isReachable ? { images: [[PNG.toString('base64')]] } : 403;
    }
    if ((found = match(`/(?:partstudios|assemblies|drawings)${TAB}/translations`))) {
      if (body?.storeInDocument !== false) return 400;
      if (!isReachable) return 403;
      const id = String(
        exports.push({ ...body, elementId: found[1], revision: revisions.get(found[1]) }) - 1,
      );
      return standIn.exportsAtOnce ? finished(id) : { id, requestState: 'ACTIVE' };
    }
    if ((found = match('/translations/(\\d+)'))) return finished(found[1]);
    if ((found = match('/documents/d/[0-9a-f]{24}/externaldata/(\\d+)'))) {
      return new URL(`https://downloads.onshape.com/api/v16/blobs/${found[1]}?ticket=A%2Bb`);
    }
    if ((found = match('/blobs/(\\d+)'))) {
      const { formatName, partIds, elementId, revision } = exports[Number(found[1])];
      if (formatName === 'PDF') return Buffer.from(`%PDF-1.7 ${elementId} revision ${revision}`);
      return zipSync({ 'part.step': strToU8(`ISO-10303-21; ${partIds} export ${found[1]}`) });
    }
    return 404;
  }
  const finished = (id) => ({ id, requestState: 'DONE', resultExternalDataIds: [id] });

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const body = await text(request);
    const call = {
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: body && JSON.parse(body),
    };
    calls.push(call);
    response.on('close', () => {
      if (!response.headersSent) standIn.hungUp += 1;
      else if (response.statusCode < 400) standIn.billed += 1;
    });
    if (!isSigned(request)) return response.writeHead(401).end();
    await intercepts.shift()?.(response);
    if (response.headersSent) return;

    const reply = answer(call);
    if (typeof reply === 'number') response.writeHead(reply).end();
    else if (reply instanceof URL) response.writeHead(307, { location: reply.href }).end();
    else if (ArrayBuffer.isView(reply)) response.end(reply);
    else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}`,
    calls,
    /** The calls that count against a plan: those that succeeded or were redirected. */
    billed: 0,
    /** The calls that the client gave up on. */
    hungUp: 0,
    reviseDrawing: (tab) => void revisions.set(tabId(tab), revisions.get(tabId(tab)) + 1),
    /** False makes an export wait for a poll, as the real ones do. */
    exportsAtOnce: true,
    setAssembly: (tab, nodes, name?) => void boms.set(tabId(tab), bomOf(nodes, name)),
    /** Lets `respond` answer the next call. */
    interceptNext: (respond) => void intercepts.push(respond),
    /** Keeps the next call waiting until `release()`. */
    holdNext() {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const arrived = new Promise<void>((resolve) =>
        intercepts.push(() => {
          resolve();
          return released;
        }),
      );
      return { arrived, release };
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
