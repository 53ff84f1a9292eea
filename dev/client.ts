import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import { syncEndpoint } from "@milkshed/domain/endpoints/sync";
import type {
  OperationBody,
  OperationKind,
  OperationReply,
} from "@milkshed/domain/operations";
import type { User } from "@milkshed/domain/records/user";
import type { RefusalBody } from "@milkshed/domain/refusals";

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Answer {
  status: number;
  body: unknown;
}

/** A signed-in caller of the API, for tooling and tests. */
export interface Client {
  user: User;
  accessToken: string;
  refreshToken: string;
  /** Rejects with the refusal's `status`, `code` and `message`. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>>;
  /** Sends a hauler's operation. */
  sync<Kind extends OperationKind>(
    kind: Kind,
    body: OperationBody<Kind>,
  ): Promise<OperationReply<Kind>>;
  /** Any request, with its status whatever it is. Bytes go as CSV. */
  request(method: string, path: string, body?: unknown): Promise<Answer>;
}

export async function request(
  url: string,
  method: string,
  body?: unknown,
  accessToken?: string,
): Promise<Answer> {
  const headers = new Headers(
    accessToken ? { authorization: `Bearer ${accessToken}` } : {},
  );
  const isFile = body instanceof Uint8Array;
  if (body !== undefined)
    headers.set("content-type", isFile ? "text/csv" : "application/json");
  const response = await fetch(url, {
    method,
    headers,
    body: isFile ? Buffer.from(body) : JSON.stringify(body),
  });
  const isJson = response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    body: isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer()),
  };
}

function bodyOf<Body>({ status, body }: Answer): Body {
  if (status < 300) return body as Body;
  throw Object.assign(new Error((body as RefusalBody).message), body, {
    status,
  });
}

function pathOf(
  { path }: Endpoint,
  { params = {}, query = {} }: Parts,
): string {
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  const search = new URLSearchParams(
    given.map(([name, value]) => [name, String(value)]),
  );
  return `${path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? "")}?${search}`;
}

export async function signIn(
  url: string,
  { email, password }: { email: string; password: string },
): Promise<Client> {
  const session = bodyOf<Pick<Client, "user" | "accessToken" | "refreshToken">>(
    await request(`${url}/auth/login`, "POST", { email, password }),
  );

  async function callWithRefresh<Reply>(
    endpoint: Endpoint,
    parts: Parts,
  ): Promise<Reply> {
    const send = (): Promise<Answer> =>
      client.request(endpoint.method, pathOf(endpoint, parts), parts.body);
    const answer = await send();
    if (answer.status !== 401) return bodyOf(answer);
    const { refreshToken } = session;
    Object.assign(
      client,
      bodyOf(await request(`${url}/auth/refresh`, "POST", { refreshToken })),
    );
    return bodyOf(await send());
  }

  const client: Client = {
    ...session,
    request: (method, path, body) =>
      request(url + path, method, body, client.accessToken),
    call: (endpoint, input) =>
      callWithRefresh(endpoint, (input ?? {}) as Parts),
    sync: (kind, body) => callWithRefresh(syncEndpoint(kind), { body }),
  };
  return client;
}
