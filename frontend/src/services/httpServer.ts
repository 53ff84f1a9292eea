import type { Endpoint, ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import { refusals } from "@milkshed/domain/refusals";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import * as z from "zod";
import { ServerError, type ServerService } from "./server";

const TIMEOUT_MS = 30_000;
/** A file may take this many times as long. */
const FILE_PATIENCE = 6;

const failures = {
  offline: "Can’t reach the server. Check your connection.",
  timeout: "The server took too long to answer.",
  bad_reply: "The network gave an answer that was not Milkshed’s.",
};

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

function failure(code: keyof typeof failures): ServerError {
  return new ServerError(0, { code, message: failures[code] });
}

function bodyOf(
  { method }: Endpoint,
  body: unknown,
): { data?: unknown; type?: string } {
  if (method === "GET") return {};
  // A copy, because axios sends the whole buffer behind a view.
  if (body instanceof Uint8Array)
    return { data: new Uint8Array(body).buffer, type: "text/csv" };
  return { data: body ?? {}, type: "application/json" };
}

function requestFor(
  endpoint: Endpoint,
  { params, query, body }: Input,
  accessToken?: string,
): AxiosRequestConfig {
  const { data, type } = bodyOf(endpoint, body);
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

function jsonIn({ data }: AxiosResponse): unknown {
  try {
    return JSON.parse(
      typeof data === "string" ? data : new TextDecoder().decode(data),
    );
  } catch {
    return undefined;
  }
}

function refusalIn(response: AxiosResponse): ServerError {
  const { status } = response;
  const { data: body } = refusalSchema.safeParse(jsonIn(response));
  // A proxy's 401 must not sign anyone out. A newer server may have rules that this app has no code for.
  if (body && (body.code in refusals || status === 422))
    return new ServerError(status, body);
  return failure(status >= 500 ? "offline" : "bad_reply");
}

function replyIn(response: AxiosResponse, { reply }: Endpoint): unknown {
  if (response.status !== 200) throw refusalIn(response);
  if (reply === "csv") {
    if (!String(response.headers["content-type"]).startsWith("text/csv"))
      throw failure("bad_reply");
    return new Uint8Array(response.data);
  }
  const checked = reply.safeParse(jsonIn(response));
  if (!checked.success) throw failure("bad_reply");
  return checked.data;
}

export function httpServer(
  serverUrl: string,
  timeoutMs = TIMEOUT_MS,
): ServerService {
  const client = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  return {
    async call(endpoint, input, accessToken) {
      const response = await client
        .request({
          ...requestFor(endpoint, input as Input, accessToken),
          timeout:
            timeoutMs *
            (endpoint.reply === "csv" || endpoint.body === "csv"
              ? FILE_PATIENCE
              : 1),
        })
        .catch((error: unknown) => {
          const late = axios.isAxiosError(error) && error.code === "ETIMEDOUT";
          throw failure(late ? "timeout" : "offline");
        });
      return replyIn(response, endpoint) as ReplyOf<typeof endpoint>;
    },
  };
}
