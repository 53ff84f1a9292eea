import {
  type Access,
  type Endpoint,
  mayCall,
} from "@milkshed/domain/endpoints/endpoint";
import { Refusal } from "@milkshed/domain/refusals";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import * as z from "zod";
import type { Authenticate } from "../auth/access-tokens";
import type { Bearer, Call, Serve } from "./context";
import { MAX_CSV_BYTES, MAX_JSON_BYTES } from "./limits";

declare module "fastify" {
  interface FastifyRequest {
    actor: Bearer | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const csvBytes = z.instanceof(Uint8Array, {
  error: "Send the file as text/csv",
});

function schemaOf({ params, query, body, reply }: Endpoint): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body: body === "csv" ? csvBytes : body }),
    ...(reply !== "csv" && { response: { 200: reply } }),
  };
}

export function createServe(
  app: FastifyInstance,
  authenticate: Authenticate,
): Serve {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest("actor", null);
  app.addContentTypeParser(
    "text/csv",
    { parseAs: "buffer" },
    (_request, bytes, done) => done(null, bytes),
  );

  async function admit(request: FastifyRequest, access: Access): Promise<void> {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.actor = await authenticate(token);
    if (!mayCall(request.actor.role, access)) throw new Refusal("not_allowed");
  }

  return (endpoint, handler, { onInvalid, maxRequestsPerMinute } = {}) => {
    const isPublic = endpoint.access === "public";
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      config: {
        endpoint,
        rateLimit: maxRequestsPerMinute
          ? { max: maxRequestsPerMinute }
          : undefined,
      },
      bodyLimit: endpoint.body === "csv" ? MAX_CSV_BYTES : MAX_JSON_BYTES,
      attachValidation: true,
      // Before the body is read, so that a stranger learns nothing of a route's input.
      onRequest: isPublic ? [] : [(request) => admit(request, endpoint.access)],
      async handler(request, reply) {
        const { params, query, body, actor, validationError } = request;
        // Fastify has run the endpoint's schemas, which its types cannot know.
        const call = {
          params,
          query,
          body,
          actor,
          request,
          reply,
        } as unknown as Call<typeof endpoint>;
        reply.header("cache-control", "no-store");

        if (validationError) {
          const known =
            validationError.validationContext === "body" &&
            (await onInvalid?.(call.actor, body));
          if (known) return known;
          throw validationError;
        }
        const result = await handler(call);
        if (endpoint.reply === "csv") reply.type("text/csv; charset=utf-8");
        return result;
      },
    });
  };
}
