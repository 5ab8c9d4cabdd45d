import "@/lib/intl-polyfills";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { defineLocationTask } from "@/device/location-task";
import { createDeviceServices } from "@/device/services";

// metro.config.js refuses to bundle without this variable.
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL as string);

// At module scope, because a background launch mounts no React tree.
defineLocationTask(services);

registerRootComponent(() => createElement(AppRoot, { services }));
