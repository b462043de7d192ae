import {
  CALLABLE_SCHEMAS,
  CallableError,
  replyChunkSchema,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type ErrorReason,
  type ReplyChunk,
} from '@tabimikan/core';
import type { z } from 'zod';
import type { Identity } from '../identity/identity';
import type { Network } from '../network';

export const CALL_TIMEOUT_MS = 20_000;

/** The server's reasons, plus those of a call that got no answer from it. */
export type FailureReason = ErrorReason | 'offline' | 'sign-in-failed' | 'timeout' | 'unreachable';

type CallResult<Output> =
  { kind: 'success'; output: Output } | { kind: 'failure'; reason: FailureReason };

/** Sends one request. Rejects with a `CallableError` when the server reports a failure. */
export type CallableTransport = (request: {
  name: CallableName;
  data: object;
  signal: AbortSignal;
  onChunk: ((chunk: unknown) => void) | null;
}) => Promise<unknown>;

interface CallOptions {
  timeoutMs?: number;
  onChunk?: (chunk: ReplyChunk) => void;
}

export interface Backend {
  /** Never rejects. One deadline covers the connectivity check, sign-in, request and stream. */
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name> & object,
    options?: CallOptions,
  ): Promise<CallResult<CallableOutput<Name>>>;
}

interface BackendOptions {
  transport: CallableTransport;
  identity: Identity;
  network: Network;
}

const SCHEMAS: { [Name in CallableName]: { output: z.ZodType<CallableOutput<Name>> } } =
  CALLABLE_SCHEMAS;

export function createBackend({ transport, identity, network }: BackendOptions): Backend {
  return {
    call(name, input, { timeoutMs = CALL_TIMEOUT_MS, onChunk } = {}) {
      type Result = CallResult<CallableOutput<typeof name>>;
      const controller = new AbortController();
      const { signal } = controller;
      let isSignedIn = false;

      function handleChunk(chunk: unknown): void {
        if (!signal.aborted) onChunk?.(replyChunkSchema.parse(chunk));
      }

      async function sendRequest(): Promise<Result> {
        await identity.signIn();
        isSignedIn = true;
        if (signal.aborted) return { kind: 'failure', reason: 'timeout' };
        const output = await transport({
          name,
          data: input,
          signal,
          onChunk: onChunk ? handleChunk : null,
        });
        return { kind: 'success', output: SCHEMAS[name].output.parse(output) };
      }

      /** The device keeps a deleted uid when the response of `deleteUserData` is lost. */
      async function retryIfAccountDeleted(error: unknown): Promise<Result> {
        if (!(error instanceof CallableError) || error.reason !== 'account-deleted') throw error;
        await identity.signOut();
        return sendRequest();
      }

      async function getResult(): Promise<Result> {
        try {
          if (!(await network.isOnline())) return { kind: 'failure', reason: 'offline' };
          return await sendRequest().catch(retryIfAccountDeleted);
        } catch (error) {
          if (error instanceof CallableError) return { kind: 'failure', reason: error.reason };
          return { kind: 'failure', reason: isSignedIn ? 'unreachable' : 'sign-in-failed' };
        }
      }

      return new Promise<Result>((resolve) => {
        const timer = setTimeout(() => {
          resolve({ kind: 'failure', reason: isSignedIn ? 'timeout' : 'sign-in-failed' });
          controller.abort();
        }, timeoutMs);
        void getResult().then((result) => {
          clearTimeout(timer);
          resolve(result);
        });
      });
    },
  };
}
