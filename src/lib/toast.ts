import { toast } from "burnt";

import { getErrorMessage } from "./error-messages";

export function showSuccessToast(title: string): void {
  toast({ title, preset: "done", haptic: "success", duration: 2 });
}

export function showErrorToast(error: unknown): void {
  toast({ title: getErrorMessage(error), preset: "error", haptic: "error", duration: 4 });
}
