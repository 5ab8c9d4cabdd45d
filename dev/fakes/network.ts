import { defineCondition } from "./controls";

export const networkCondition = defineCondition("network", "Network", ["online", "offline"]);
