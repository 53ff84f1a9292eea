import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createRuntime } from "@/runtime/createRuntime";
import { realServices } from "@/services/realServices";
import { drainableBattery } from "../stand-ins/battery";
import { withCuttableSignal } from "../stand-ins/signal";
import { followBrowserPosition, truckLocation } from "../stand-ins/truck";
import { DevFrame } from "./DevFrame";

const services = withCuttableSignal(realServices());

const runtime = createRuntime({
  ...services,
  loadDevice: async () => ({
    ...(await services.loadDevice()),
    location: truckLocation,
    battery: drainableBattery,
  }),
});

void followBrowserPosition();
registerRootComponent(() => createElement(DevFrame, { runtime }));
