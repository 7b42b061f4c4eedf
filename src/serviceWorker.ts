// Built on its own by scripts/buildWeb.ts, which fills in these two.
declare const APP_FILES: string[];
declare const APP_VERSION: string;

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

// The project is typed against the DOM, whose globals clash with a worker's.
const worker = self as unknown as {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const SHELL = '/app/index.html';

async function install(): Promise<void> {
  const responses = await Promise.all(APP_FILES.map(fetchOurs));
  const cache = await caches.open(APP_VERSION);
  await Promise.all(responses.map(([path, response]) => cache.put(path, response)));
  await worker.skipWaiting();
}

/** A Wi-Fi login page cached in place of the app would stay until the next release. */
async function fetchOurs(path: string): Promise<[string, Response]> {
  const response = await fetch(path, {
    redirect: 'error',
    cache: path.includes('/_expo/') ? 'default' : 'no-cache',
  });
  const body = await response.blob();
  const isPage = body.type.startsWith('text/html');
  const isShell = isPage && (await body.text()).includes('/app/_expo/');
  if (!response.ok || (path === SHELL ? !isShell : isPage)) throw new Error(`Could not fetch ${path}`);
  return [path, new Response(body, { headers: response.headers })];
}

/** The version before stays, because a tab that is still running it may yet load one of its screens. */
async function activate(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name !== APP_VERSION);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await worker.clients.claim();
}

async function answer(request: Request, path: string): Promise<Response> {
  const wanted = request.mode === 'navigate' ? SHELL : path;
  const cached = (await caches.match(wanted, { cacheName: APP_VERSION })) ?? (await caches.match(wanted));
  return cached ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(activate()));
worker.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  // As the server does. `/` is the address that it prints, so the one that people type.
  if (pathname === '/' || pathname === '/app') event.respondWith(Promise.resolve(Response.redirect('/app/')));
  // The side panel's page has headers of its own, which let cloud CAD frame it.
  if (pathname.startsWith('/app/') && !pathname.startsWith('/app/panel')) {
    event.respondWith(answer(event.request, pathname));
  }
});
