import { useLingui } from "@lingui/react/macro";
import type { ComponentProps, ReactNode, Ref } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/statistics/statistics";
import { useUnits } from "@/hooks/use-settings";
import { convertDistance, formatInteger } from "@/utils/format";

import { StatisticsGlobe } from "./statistics-globe";
import { formatEarthCircuits, formatRouteCodes, listHeadlineFigures } from "./statistics-text";

/** In points, on every phone, so that every shared picture has the same layout. */
export const PICTURE_SIZE = { width: 360, height: 640 };

function PictureText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

function Figures({ statistics }: { statistics: Statistics }): ReactNode {
  return (
    <View className="flex-row justify-around">
      {listHeadlineFigures(statistics).map(({ value, label }) => (
        <View key={label} className="items-center">
          <PictureText variant="figure">{value}</PictureText>
          <PictureText variant="overline" className="text-[9px]">
            {label}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

function Favourites({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  const favourites = [
    { label: t`Top route`, value: formatRouteCodes(statistics.routes[0].item) },
    { label: t`Top airline`, value: statistics.airlines.at(0)?.item },
    { label: t`Top aircraft`, value: statistics.aircraft.at(0)?.item },
  ].filter(({ value }) => value);
  return (
    <View className="flex-row justify-around gap-3">
      {favourites.map(({ label, value }) => (
        <View key={label} className="shrink items-center">
          <PictureText className="max-w-full font-sans-medium text-[12px] leading-[17px]">
            {value}
          </PictureText>
          <PictureText variant="overline" className="text-[9px]">
            {label}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

interface StatisticsPictureProps {
  /** Has at least one flight. */
  statistics: Statistics;
  ref: Ref<View>;
  /** Called when the globe is fully drawn. */
  onReady: () => void;
}

/** The 9:16 picture that the user shares. */
export function StatisticsPicture({ statistics, ref, onReady }: StatisticsPictureProps): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const { year, distanceKm, earthCircuitCount } = statistics;
  return (
    // Android can capture only a view that it has not optimised away.
    <View ref={ref} collapsable={false} className="bg-background" style={PICTURE_SIZE}>
      {/* No text may overlap the globe: Android's capture paints a Skia canvas over its siblings. */}
      <View className="h-[84px] items-center justify-end">
        <PictureText variant="display" className="text-[30px] leading-[38px]">
          {year === null ? t`My life in the air` : t`My ${year} in the air`}
        </PictureText>
      </View>
      <StatisticsGlobe statistics={statistics} onReady={onReady} className="h-[320px]" />
      <View className="gap-3 px-6">
        <View className="items-center">
          <PictureText variant="display" className="text-[46px] leading-[56px]">
            {`${formatInteger(convertDistance(distanceKm, units))} ${units}`}
          </PictureText>
          <PictureText className="font-sans-medium text-[14px] leading-[18px] text-primary">
            {formatEarthCircuits(earthCircuitCount)}
          </PictureText>
        </View>
        <Figures statistics={statistics} />
        <Divider />
        <Favourites statistics={statistics} />
      </View>
      <View className="absolute inset-x-0 bottom-3 items-center">
        <PictureText variant="title" className="text-[14px] leading-[18px]">
          Overwing
        </PictureText>
        <PictureText variant="caption" className="text-[7px] leading-[10px]">
          {t`Imagery: NASA`}
        </PictureText>
      </View>
    </View>
  );
}
