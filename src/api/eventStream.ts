import { createParser } from "eventsource-parser";

import type { NetworkService, StreamResponse } from "@/device/network";
import { SECOND_MS } from "@/lib/dates";

import { buildAuthorizationHeaders, type TokenProvider } from "./client";
import type { LiveEvent, StreamLiveEventsData } from "./generated";

const STREAM_PATH: StreamLiveEventsData["url"] = "/live/stream";
/** The server sends a heartbeat every 15 seconds, so this tolerates the loss of one. */
const IDLE_TIMEOUT_MS = 40 * SECOND_MS;

interface StreamOptions {
  network: NetworkService;
  apiBaseUrl: string;
  tokens: TokenProvider;
  /** Aborting it closes the stream. It is also aborted when the stream ends or goes idle. */
  abortController: AbortController;
  /** Called at the opening comment. No event is missed from then on. */
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
}

async function requestStream(options: StreamOptions): Promise<ReadableStream<Uint8Array>> {
  const { network, apiBaseUrl, tokens, abortController } = options;

  function sendRequest(token: string): Promise<StreamResponse> {
    return network.fetchStream(apiBaseUrl + STREAM_PATH, {
      headers: { ...buildAuthorizationHeaders(token), Accept: "text/event-stream" },
      signal: abortController.signal,
    });
  }

  const accessToken = await tokens.getAccessToken();
  let response = await sendRequest(accessToken);
  if (response.status === 401) {
    response = await sendRequest(await tokens.renewAccessToken(accessToken));
  }
  if (response.status !== 200 || !response.body) {
    throw new Error(`GET ${STREAM_PATH} answered HTTP status ${response.status} without a stream`);
  }
  return response.body;
}

/** Reads one connection. Resolves when the server closes it, and rejects on any other ending. */
export async function readEventStream(options: StreamOptions): Promise<void> {
  const { abortController, onOpen, onEvent } = options;
  const decoder = new TextDecoder();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let opened = false;

  const parser = createParser({
    onComment() {
      if (!opened) onOpen();
      opened = true;
    },
    onEvent: ({ data }) => onEvent(JSON.parse(data) as LiveEvent),
  });

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  try {
    restartIdleTimer();
    const reader = (await requestStream(options)).getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    abortController.abort();
  }
}
