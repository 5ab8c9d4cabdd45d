import { useQuery } from "@tanstack/react-query";
import { LinearGradient } from "expo-linear-gradient";
import { atom, getDefaultStore, useAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SECOND_MS } from "@/core/time/durations";
import { toDeviceLocalTime } from "@/core/time/local-time";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatDate } from "@/utils/format";

import { defineAction } from "../fakes/controls";
import { fakeActivities, type FakeActivity } from "../fakes/lock-screen";
import type { RenderActivity } from "./widget-node";
import { WidgetView } from "./widget-view";

const WALLPAPER_COLORS = ["#0b1530", "#27406e", "#8a6a6c", "#e0a468"] as const;

interface WidgetRealm {
  Date: DateConstructor;
  eval(script: string): void;
  __expoWidgetRender: RenderActivity;
}

const isOpenAtom = atom(false);

defineAction({
  key: "showLockScreen",
  label: "Show the Lock Screen",
  run: () => getDefaultStore().set(isOpenAtom, true),
});

/** In a frame, because the runtime replaces globals such as Text and Image. */
async function loadWidgetRuntime(getNow: () => number): Promise<RenderActivity> {
  const script = await (await fetch("/vendor/flight-activity.js")).text();
  const frame = document.head.appendChild(document.createElement("iframe"));
  const realm = frame.contentWindow as unknown as WidgetRealm;
  realm.Date.now = getNow;
  realm.eval(script);
  return realm["__expoWidgetRender"];
}

interface ActivityPreviewProps {
  activity: FakeActivity;
  renderActivity: RenderActivity;
  nowMs: number;
}

function ActivityPreview({ activity, renderActivity, nowMs }: ActivityPreviewProps): ReactNode {
  const slots = renderActivity(activity.props, { isStale: nowMs >= activity.staleAtMs });
  const renderSlot = (name: string): ReactNode => <WidgetView node={slots[name]} nowMs={nowMs} />;
  return (
    <View className="gap-3">
      <View role="region" aria-label="Live Activity" className="overflow-hidden rounded-3xl">
        {renderSlot("banner")}
      </View>
      <Text variant="overline" className="mt-4 text-center text-white">
        Dynamic Island
      </Text>
      <View className="flex-row justify-center gap-2">
        <View className="h-9 w-64 shrink flex-row items-center justify-between rounded-full bg-black px-3">
          {renderSlot("compactLeading")}
          {renderSlot("compactTrailing")}
        </View>
        <View className="size-9 items-center justify-center rounded-full bg-black">
          {renderSlot("minimal")}
        </View>
      </View>
      <View className="gap-2 rounded-[40px] bg-black px-4 py-5">
        <View className="flex-row items-start">
          {renderSlot("expandedLeading")}
          <View className="flex-1 pt-5">{renderSlot("expandedCenter")}</View>
          {renderSlot("expandedTrailing")}
        </View>
        {renderSlot("expandedBottom")}
      </View>
    </View>
  );
}

function LockScreenPreview({ onClose }: { onClose: () => void }): ReactNode {
  const { clock, secureStore } = useServices();
  const nowMs = useNow(SECOND_MS);
  const { date, time } = toDeviceLocalTime(nowMs);
  const { data: renderActivity } = useQuery({
    queryKey: ["widget-runtime"],
    queryFn: () => loadWidgetRuntime(() => clock.now()),
    meta: { isRemote: true },
    throwOnError: true,
  });
  const { data: activities } = useQuery({
    queryKey: ["fake-activities"],
    queryFn: () => fakeActivities.read(secureStore),
    refetchInterval: SECOND_MS,
    gcTime: 0,
  });

  return (
    <LinearGradient colors={WALLPAPER_COLORS} style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerClassName="grow gap-6 px-3 pt-14 pb-8">
        <View className="items-center">
          <Text variant="headline">{formatDate(date, { hasWeekday: true })}</Text>
          <Text className="font-sans-semibold text-[88px] leading-[96px]">{time}</Text>
        </View>
        {activities?.length === 0 && <Text className="text-center">No Live Activity</Text>}
        {renderActivity &&
          activities?.map((activity) => (
            <ActivityPreview
              key={activity.id}
              activity={activity}
              renderActivity={renderActivity}
              nowMs={nowMs}
            />
          ))}
        <Button
          label="Unlock"
          variant="secondary"
          className="mt-auto self-center"
          onPress={onClose}
        />
      </ScrollView>
    </LinearGradient>
  );
}

/** Draws the fake Lock Screen's activities with the real layout. For the browser only. */
export function LockScreenPreviewHost(): ReactNode {
  const [isOpen, setIsOpen] = useAtom(isOpenAtom, { store: getDefaultStore() });
  return isOpen && <LockScreenPreview onClose={() => setIsOpen(false)} />;
}
