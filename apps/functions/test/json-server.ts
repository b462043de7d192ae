import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

export interface JsonResponse {
  status: number;
  body: unknown;
}

/** Serves JSON on loopback until the current test ends, and returns the base URL. */
export async function startJsonServer(
  respond: (request: IncomingMessage) => JsonResponse,
): Promise<string> {
  const server = createServer((request, response) => {
    const { status, body } = respond(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return `http://127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`;
}
