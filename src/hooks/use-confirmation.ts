import { useLingui } from "@lingui/react/macro";

import { useServices } from "./use-services";

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (request: ConfirmationRequest) => Promise<boolean>;

export function useConfirmation(): Confirm {
  const { dialog } = useServices();
  const { t } = useLingui();
  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const answer = await dialog.ask({
      title,
      message,
      actions: [
        { label: cancelLabel ?? t`Cancel`, value: false, style: "cancel" },
        { label: confirmLabel, value: true, style: isDestructive ? "destructive" : "default" },
      ],
    });
    return answer === true;
  };
}
