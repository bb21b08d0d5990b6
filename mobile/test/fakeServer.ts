/** An HTTP and Socket.IO server on loopback, whose answers each test sets. */
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import { text } from "node:stream/consumers";

import { Server as SocketServer } from "socket.io";

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows its route's body
  body: any;
}

/** Throw one from a handler to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

/** Return it from a handler to close the connection without a response. */
export const DROP_CONNECTION = Symbol("DROP_CONNECTION");

type Handler = (request: RecordedRequest) => unknown;

const handlers = new Map<string, Handler>();
const requests: RecordedRequest[] = [];

async function answerRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
  const url = new URL(incoming.url ?? "", "http://127.0.0.1");
  const bodyText = await text(incoming);
  const request = {
    route: `${incoming.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: incoming.headers,
    body: incoming.headers["content-type"]?.includes("json")
      ? JSON.parse(bodyText || "null")
      : bodyText,
  };
  requests.push(request);
  response.setHeader("Content-Type", "application/json");
  response.setHeader("Connection", "close");
  response.setHeader("Date", new Date().toUTCString());
  try {
    const handler = handlers.get(request.route);
    if (!handler) throw new HttpError(404, "not_found", `no handler for ${request.route}`);
    const body = await handler(request);
    if (body === DROP_CONNECTION) response.destroy();
    else response.end(JSON.stringify(body ?? null));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    response.statusCode = error.status;
    response.end(
      JSON.stringify({ code: error.code, message: error.message, details: error.details }),
    );
  }
}

const httpServer = createServer((incoming, response) => {
  // A test can end while its request is still being read.
  incoming.on("error", () => response.destroy());
  void answerRequest(incoming, response).catch((error) => {
    if (!incoming.destroyed || incoming.complete) throw error;
  });
});
const sockets = new SocketServer(httpServer, { transports: ["websocket"], serveClient: false });

export const fakeServer = {
  sockets,

  getUrl(): string {
    const address = httpServer.address();
    return `http://127.0.0.1:${typeof address === "object" && address?.port}`;
  },

  /** `route` is a method and a path, such as "GET /home". */
  respond(route: string, answer: Handler | object): void {
    handlers.set(route, typeof answer === "function" ? (request) => answer(request) : () => answer);
  },

  refuse(route: string, ...error: ConstructorParameters<typeof HttpError>): void {
    handlers.set(route, () => {
      throw new HttpError(...error);
    });
  },

  listRequests: (route: string): RecordedRequest[] =>
    requests.filter((request) => request.route === route),

  start: (): Promise<void> => new Promise((resolve) => httpServer.listen(0, "127.0.0.1", resolve)),

  reset(): void {
    handlers.clear();
    requests.length = 0;
    sockets.removeAllListeners("connection");
    httpServer.closeAllConnections();
  },

  stop: (): Promise<void> => sockets.close(),
};
