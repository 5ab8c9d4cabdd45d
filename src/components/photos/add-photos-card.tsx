import { useLingui } from "@lingui/react/macro";
import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import type { PhotoAddition } from "@/hooks/use-photos";

/** For a flight that has no photos yet. */
export function AddPhotosCard({ addition }: { addition: PhotoAddition }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Row
        icon={IconPhotoPlus}
        label={t`Add photos`}
        detail={t`They appear along the route in your film.`}
        isLoading={addition.isPending}
        onPress={addition.run}
      />
    </Card>
  );
}
