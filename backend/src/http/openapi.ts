import swagger from "@fastify/swagger";
import type { Access, Endpoint } from "@milkshed/domain/endpoints/endpoint";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

const audiences: Record<Access, string> = {
  public: "Needs no sign-in.",
  signedIn: "For any signed-in user.",
  hauler: "For haulers.",
  office: "For dispatchers and administrators.",
  admin: "For administrators.",
};

const csv = { content: { "text/csv": { schema: { type: "string" } } } };

const refusal = {
  $id: "Refusal",
  type: "object",
  required: ["code", "message"],
  properties: {
    code: { type: "string", description: "A stable name for the cause" },
    message: { type: "string", description: "A sentence fit to show" },
    field: { type: "string", description: "The input at fault" },
    held: {
      type: "boolean",
      description: "True when the Held list keeps the refused operation",
    },
  },
};

function accessOf({ access }: Endpoint): object {
  return {
    description: audiences[access],
    security: access === "public" ? [] : [{ accessToken: [] }],
    "x-access": access,
  };
}

/** Describes every endpoint that is served after this, at /openapi.json. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addSchema(refusal);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Milkshed API",
        version: "1.0.0",
        description:
          "Sign in with POST /auth/login, and send its access token as a bearer token. `x-access` says who may call each route. Live events come over a WebSocket at /ws?token=, as `{type, data}` frames.",
      },
      components: {
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
        },
      },
    },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const endpoint = document.route.config?.endpoint;
      if (!endpoint) return { schema, url };
      return {
        url,
        schema: {
          ...schema,
          ...accessOf(endpoint),
          summary: endpoint.summary,
          tags: url.split("/").slice(1, 2),
          ...(endpoint.body === "csv" && { body: csv }),
          response: Object.assign(
            {
              200: csv,
              default: { description: "A refusal", $ref: "Refusal#" },
            },
            schema.response,
          ),
        },
      };
    },
  });
  app.get("/openapi.json", { schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
