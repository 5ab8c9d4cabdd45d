import { useLingui } from "@lingui/react/macro";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useRef, useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { shareStatisticsPicture } from "@/core/exports/share-exports";
import type { Statistics } from "@/core/statistics/statistics";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

import { PICTURE_SIZE, StatisticsPicture } from "./statistics-picture";

const OUTPUT_SIZE = { width: 1080, height: 1920 };

export function PictureSharing({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const { bottom } = useSafeAreaInsets();
  const picture = useRef<View>(null);
  const [scale, setScale] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const share = useAction(async () => {
    const uri = await services.captureView(picture, OUTPUT_SIZE);
    await shareStatisticsPicture(services, uri, statistics.year);
  });

  function fitPicture({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / PICTURE_SIZE.width, layout.height / PICTURE_SIZE.height));
  }

  return (
    <View className="flex-1 gap-4 px-4 pt-2" style={{ paddingBottom: bottom + 12 }}>
      <View
        className="flex-1 items-center justify-center"
        testID="picture-area"
        onLayout={fitPicture}
      >
        {scale > 0 && (
          <Card className="absolute" style={{ transform: [{ scale }] }}>
            <StatisticsPicture
              ref={picture}
              statistics={statistics}
              onReady={() => setIsReady(true)}
            />
          </Card>
        )}
      </View>
      <Button
        label={t`Share picture`}
        icon={IconShare2}
        isLoading={!isReady || share.isPending}
        onPress={share.run}
      />
    </View>
  );
}
