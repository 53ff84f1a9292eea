import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import { refusals } from "@milkshed/domain/refusals";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import * as z from "zod";
import { createTransportError, ServerError } from "./server";

/** Multiplies `timeoutMs` for a file upload or download. */
const FILE_TIMEOUT_FACTOR = 6;

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  held: z.boolean().optional(),
});

interface Input {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface CallOptions {
  serverUrl: string;
  timeoutMs: number;
  accessToken?: string;
}

function encodeBody(
  { method }: Endpoint,
  body: unknown,
): { data?: unknown; type?: string } {
  if (method === "GET") return {};
  // A copy, because axios sends the whole buffer behind a view.
  if (body instanceof Uint8Array)
    return { data: new Uint8Array(body).buffer, type: "text/csv" };
  return { data: body ?? {}, type: "application/json" };
}

function buildRequest(
  endpoint: Endpoint,
  { params, query, body }: Input,
  accessToken?: string,
): AxiosRequestConfig {
  const { data, type } = encodeBody(endpoint, body);
  return {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ""),
    ),
    params: query,
    data,
    headers: {
      "Content-Type": type,
      Authorization: accessToken && `Bearer ${accessToken}`,
    },
    responseType: endpoint.reply === "csv" ? "arraybuffer" : "text",
  };
}

function parseJson({ data }: AxiosResponse): unknown {
  try {
    return JSON.parse(
      typeof data === "string" ? data : new TextDecoder().decode(data),
    );
  } catch {
    return undefined;
  }
}

function parseError(response: AxiosResponse): ServerError {
  const { status } = response;
  const { data: body } = refusalSchema.safeParse(parseJson(response));
  // A proxy's 401 must not sign anyone out. A newer server may have rules that this app has no code for.
  if (body && (body.code in refusals || status === 422))
    return new ServerError(status, body);
  return createTransportError(status >= 500 ? "offline" : "bad_reply");
}

function parseResponse(response: AxiosResponse, { reply }: Endpoint): unknown {
  if (response.status !== 200) throw parseError(response);
  if (reply === "csv") {
    if (!String(response.headers["content-type"]).startsWith("text/csv"))
      throw createTransportError("bad_reply");
    return new Uint8Array(response.data);
  }
  const checked = reply.safeParse(parseJson(response));
  if (!checked.success) throw createTransportError("bad_reply");
  return checked.data;
}

/** Sends one request and validates the response. It rejects only with a `ServerError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { serverUrl, timeoutMs, accessToken }: CallOptions,
): Promise<ReplyOf<E>> {
  const transfersFile = endpoint.reply === "csv" || endpoint.body === "csv";
  const response = await axios
    .request({
      ...buildRequest(endpoint, input as Input, accessToken),
      baseURL: serverUrl,
      timeout: transfersFile ? timeoutMs * FILE_TIMEOUT_FACTOR : timeoutMs,
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    })
    .catch((error: unknown) => {
      const timedOut = axios.isAxiosError(error) && error.code === "ETIMEDOUT";
      throw createTransportError(timedOut ? "timeout" : "offline");
    });
  return parseResponse(response, endpoint) as ReplyOf<E>;
}
