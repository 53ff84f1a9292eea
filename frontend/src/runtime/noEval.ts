import * as z from "zod";

// The content policy forbids eval, which zod would try as each schema is built. So the entry imports this first.
z.config({ jitless: true });
