import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconLocationOff from "@tabler/icons-react-native/IconLocationOff";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { LocationProblem } from "@/core/recording/location-access";
import { useServices } from "@/hooks/use-services";
import { cn } from "@/utils/cn";

const isAndroid = Platform.OS === "android";

const PROBLEMS = {
  servicesOff: {
    title: msg`Location is switched off`,
    message: isAndroid
      ? msg`Switch on Location in your phone’s Settings. It works in Airplane Mode too.`
      : msg`In Settings, open Privacy & Security and switch on Location Services. They work in Airplane Mode too.`,
  },
  denied: {
    title: msg`Overwing can’t use your location`,
    message: isAndroid
      ? msg`Recording needs your phone’s GPS. In Settings, open Permissions, then Location, and choose “Allow all the time”.`
      : msg`Recording needs your phone’s GPS. In Settings, open Location and choose Always.`,
  },
  approximate: {
    title: msg`Precise location is off`,
    message: msg`An approximate location is too coarse to draw your path. In Settings, open Overwing’s location access and switch on precise location.`,
  },
  foregroundOnly: {
    title: msg`Recording needs background access`,
    message: isAndroid
      ? msg`It has to keep going while your phone is locked. In Settings, open Permissions, then Location, and choose “Allow all the time”.`
      : msg`It has to keep going while your phone is locked, so Allow Once and While Using aren’t enough. In Settings, open Location and choose Always.`,
  },
} as const;

export function OpenSettingsButton({ variant }: { variant?: "secondary" }): ReactNode {
  const { t } = useLingui();
  const { openSystemSettings } = useServices();
  return (
    <Button
      label={t`Open Settings`}
      icon={IconSettings}
      variant={variant}
      className={cn(variant === "secondary" && "bg-foreground/10")}
      onPress={openSystemSettings}
    />
  );
}

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  children?: ReactNode;
}

export function LocationProblemNotice({
  problem,
  children,
}: LocationProblemNoticeProps): ReactNode {
  const { t } = useLingui();
  const { title, message } = PROBLEMS[problem];
  return (
    <Notice isError icon={IconLocationOff} title={t(title)} message={t(message)}>
      {children}
    </Notice>
  );
}
