import { randomUUID } from 'node:crypto';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { addMember } from '@/server/features/teams/members';

export const PASSWORD = 'correct horse battery';

/** Calls the server over HTTP. `call` returns `{status, body}`; the verbs return the body and throw on a refusal. */
export function clientFor(url, token?, headers = {}) {
  async function call(method, path, body?) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const repliedJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const succeeding = (method) => async (path, body?) => {
    const reply = await call(method, path, body);
    if (reply.status >= 400)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    call,
    /** The same client, sending this `Idempotency-Key` with every call. */
    withKey: (key) => clientFor(url, token, { 'idempotency-key': key }),
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

export function fileForm(fileName, contents) {
  const form = new FormData();
  form.append('file', new Blob([contents]), fileName);
  return form;
}

/** A new account, with a client that is signed in to it. */
export async function signUp(server, displayName) {
  const email = `${randomUUID()}@example.org`;
  const session = await clientFor(server.url).post('/auth/register', {
    email,
    displayName,
    password: PASSWORD,
  });
  return { ...session, id: session.user.id, email, displayName, ...clientFor(server.url, session.token) };
}

export async function addPerson(server, team, displayName, role = 'member') {
  const person = await signUp(server, displayName);
  await writeTeam(server.context, team.id, (tx) => addMember(tx, person.id, role));
  return person;
}
