import type { Services } from "@/services/services";

export function defineLocationTask(_services: Services): void {}
