import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { RenderProgress } from "@/core/films/render-progress";
import { formatTimeLeft } from "@/utils/film-text";

export function RenderProgressCard({ percent, remainingSec }: RenderProgress): ReactNode {
  const { t } = useLingui();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1">
          <Text variant="headline" role="heading">{t`Rendering your film`}</Text>
          <Text variant="footnote">{formatTimeLeft(remainingSec)}</Text>
        </View>
        <Text variant="figure" className="text-[28px] leading-[34px] text-primary">
          {`${percent}%`}
        </Text>
      </View>
      <ProgressBar label={t`Rendering`} fraction={percent / 100} />
      <Text variant="footnote" className="text-[13px] leading-[18px]">
        {t`Keep Overwing open, or rendering starts over.`}
      </Text>
    </Card>
  );
}
