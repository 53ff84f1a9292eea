import * as z from "zod";

// The content security policy forbids eval, which zod probes when it builds a schema. Import this before any schema.
z.config({ jitless: true });
