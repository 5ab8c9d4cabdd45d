import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useConfirmation } from "./use-confirmation";

/** Asks before a swipe, the back button or Cancel closes a form with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
