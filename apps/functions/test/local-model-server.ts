import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const requestBodySchema = z.looseObject({
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
});

interface ModelRequest {
  path: string | undefined;
  authorization: string | undefined;
  body: z.infer<typeof requestBodySchema>;
}

export interface LocalModelServer {
  baseUrl: string;
  requests: ModelRequest[];
  close(): void;
}

export type Responder = (response: ServerResponse, request: ModelRequest) => unknown;

export const EVENT_STREAM_HEADERS = { 'content-type': 'text/event-stream' };

function encodeEvent(payload: unknown): string {
  return `data: ${JSON.stringify(payload)}\n\n`;
}

export function encodeDelta(delta: object, finishReason: string | null = null): string {
  return encodeEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

/** The events that follow the content: the finish reason, the token usage and the terminator. */
export function encodeStreamEnd(finishReason = 'stop', usage: object | null = null): string {
  return `${encodeDelta({}, finishReason)}${encodeEvent({ choices: [], usage })}data: [DONE]\n\n`;
}

/** An OpenAI-compatible endpoint. Each request takes the next responder; the last one repeats. */
export async function startLocalModelServer(
  responders: readonly Responder[],
): Promise<LocalModelServer> {
  const requests: ModelRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      path: message.url,
      authorization: message.headers.authorization,
      body: requestBodySchema.parse(await json(message)),
    };
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push(request);
    await respond?.(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return {
    baseUrl: `http://127.0.0.1:${port}/v1`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
