import { useLingui } from "@lingui/react/macro";

import { getEntitlement, getRemainingRegistrations } from "@/core/settings/entitlement";

import { useServices } from "./use-services";

/**
 * Asks whether to use a registration. Resolves to null if the user cancels, and to false without
 * asking if none is left. `canSaveWithoutPath` adds that answer to the dialog.
 */
export function usePathQuestion(): (options: {
  canSaveWithoutPath: boolean;
}) => Promise<boolean | null> {
  const { t } = useLingui();
  const { database, dialog } = useServices();
  return async ({ canSaveWithoutPath }) => {
    const remainingCount = getRemainingRegistrations(getEntitlement(database));
    if (remainingCount === 0) return false;
    return dialog.ask<boolean | null>({
      title: t`Save flight path?`,
      message: t`Uses 1 of ${remainingCount} free registrations`,
      actions: [
        { label: t`Cancel`, value: null, style: "cancel" },
        ...(canSaveWithoutPath ? [{ label: t`Save without path`, value: false }] : []),
        { label: t`Save path`, value: true },
      ],
    });
  };
}
