import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createRuntime } from "@/runtime/createRuntime";
import { realServices } from "@/services/realServices";
import { defineLocationTask } from "@/tracking/locationTask";

// At module scope, because the location task can run with no screen mounted.
const runtime = createRuntime(realServices());

defineLocationTask(runtime);
registerRootComponent(() => createElement(App, { runtime }));
