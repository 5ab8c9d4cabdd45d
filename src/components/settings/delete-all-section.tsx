import { useLingui } from "@lingui/react/macro";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { deleteAllData } from "@/core/storage/delete-all-data";
import { useAction } from "@/hooks/use-action";
import { useConfirmation } from "@/hooks/use-confirmation";
import { useServices } from "@/hooks/use-services";
import { showSuccessToast } from "@/lib/toast";

export function DeleteAllSection(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();
  const deleteAll = useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Delete all data?`,
      message: t`Every flight, recording, photo copy and film will be removed from this phone. This can’t be undone, and used registrations aren’t given back.`,
      confirmLabel: t`Delete all`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteAllData(services);
    showSuccessToast(t`All data deleted`);
    router.dismissTo("/");
  });
  return (
    <RowGroup>
      <Row icon={IconTrash} label={t`Delete all data`} isDestructive onPress={deleteAll.run} />
    </RowGroup>
  );
}
