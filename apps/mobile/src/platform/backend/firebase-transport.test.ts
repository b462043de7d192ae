import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { expect, onTestFinished, test } from 'vitest';
import { createBackend } from './backend.client';
import { createFirebaseTransport } from './firebase-transport';

const TURN_INPUT = { sessionId: 'session', text: 'はい', turnIndex: 0 };
const CHUNK = { replyJa: 'かしこ', replyZh: '' };
const STREAM_OPTIONS = { timeoutMs: 2_000, onChunk() {} };

/** Returns the app's backend, on the Firebase SDK, for a loopback server that runs `respond`. */
async function connectBackend(respond: (response: ServerResponse) => void) {
  const server = createServer((_request, response) => respond(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const functions = getFunctions(initializeApp({ projectId: 'demo-tabimikan' }, randomUUID()));
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port);
  return createBackend({
    transport: createFirebaseTransport(functions),
    identity: { signIn: async () => 'uid' },
    network: { isOnline: async () => true },
  });
}

function formatEvent(event: object) {
  return `data: ${JSON.stringify(event)}\n\n`;
}

test('reports the reason of an error that follows a chunk', async () => {
  const error = { status: 'UNAVAILABLE', message: '', details: { reason: 'model-refusal' } };
  const backend = await connectBackend((response) =>
    response.end(formatEvent({ message: CHUNK }) + formatEvent({ error })),
  );

  const result = await backend.call('sendTurn', TURN_INPUT, STREAM_OPTIONS);

  expect(result).toEqual({ kind: 'failure', reason: 'model-refusal' });
});

test('times out when the stream stalls, after delivering its chunks', async () => {
  const backend = await connectBackend((response) =>
    response.write(formatEvent({ message: CHUNK })),
  );
  const chunks = [];

  const result = await backend.call('sendTurn', TURN_INPUT, {
    ...STREAM_OPTIONS,
    onChunk: (chunk) => chunks.push(chunk),
  });

  expect(result).toEqual({ kind: 'failure', reason: 'timeout' });
  expect(chunks).toEqual([CHUNK]);
});

test.each([
  ['a plain HTTP 503', (response) => response.writeHead(503).end('Service Unavailable')],
  ["a captive portal's page", (response) => response.end('<html>Log in to the Wi-Fi</html>')],
  ['a stream with no result', (response) => response.end(formatEvent({ message: CHUNK }))],
  ['a result of the wrong shape', (response) => response.end(formatEvent({ result: {} }))],
  ['a closed connection', (response) => response.destroy()],
])('treats %s as an unreachable server', async (_description, respond) => {
  const backend = await connectBackend(respond);

  const result = await backend.call('sendTurn', TURN_INPUT, STREAM_OPTIONS);

  expect(result).toEqual({ kind: 'failure', reason: 'unreachable' });
});
