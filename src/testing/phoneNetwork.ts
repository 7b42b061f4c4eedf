import { request as httpRequest } from 'node:http';
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** Calls to any other address fail as they do with no signal. */
export const reachableServers = new Set<string>();

const BOUNDARY = 'phone-form-boundary';
const underWay = new Map();
let requestCount = 0;

const asObject = (headers) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);
// Taken now, since a request can end after Jest has stopped loading modules.
const emitter = DeviceEventEmitter;
const emit = (event, ...details) => emitter.emit(event, details);

/** Both phones write each part's headers just as they are given, and read a file from its address. */
function multipart(parts) {
  const pieces = parts.flatMap(({ headers, uri, string }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(asObject(headers)).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    uri ? new File(uri).bytesSync() : string,
    '\r\n',
  ]);
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

function send(id, { method, url, headers, data, responseType }) {
  const finish = (error?) => {
    underWay.delete(id);
    emit('didCompleteNetworkResponse', id, error, false);
  };
  if (!reachableServers.has(new URL(url).origin)) return void Promise.resolve('No signal').then(finish);

  const formType = data.formData && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  const request = httpRequest(url, { method, headers: { ...formType, ...asObject(headers) }, agent: false });
  underWay.set(id, request);
  request.on('error', ({ message }) => finish(message));
  request.on('response', async (response) => {
    const chunks = await response.toArray().catch(() => null);
    if (!chunks) return finish('Cut short');
    const body = Buffer.concat(chunks).toString(responseType === 'base64' ? 'base64' : 'utf8');
    emit('didReceiveNetworkResponse', id, response.statusCode, response.headers, url);
    emit('didReceiveNetworkData', id, body);
    finish();
  });
  request.end(data.formData ? multipart(data.formData) : data.string);
}

const SEND_REQUEST = {
  android: (method, url, id, headers, data, responseType) =>
    send(id, { method, url, headers, data, responseType }),
  ios(request, onStarted) {
    onStarted((requestCount += 1));
    send(requestCount, request);
  },
};

/** Gives axios React Native's own XMLHttpRequest and FormData, over a stand-in for the native module alone. */
export function installPhoneNetwork() {
  Object.assign(NativeModules.Networking, {
    sendRequest: SEND_REQUEST[Platform.OS],
    abortRequest: (id) => underWay.get(id)?.destroy(),
  });
  Object.assign(globalThis, {
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
}
