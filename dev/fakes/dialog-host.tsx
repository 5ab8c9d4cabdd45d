import { getDefaultStore, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

import { openDialogAtom } from "./dialog";

export function FakeDialogHost(): ReactNode {
  const dialog = useAtomValue(openDialogAtom, { store: getDefaultStore() });
  if (!dialog) return null;
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/60 p-6">
      <View
        role="alertdialog"
        testID="dialog"
        className="w-full max-w-80 gap-2 rounded-[28px] border border-border bg-card p-5"
      >
        <Text variant="headline">{dialog.title}</Text>
        {dialog.message && <Text variant="footnote">{dialog.message}</Text>}
        <View className="mt-3 flex-col-reverse gap-2">
          {dialog.actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant={
                action.style === "destructive"
                  ? "destructive"
                  : action === dialog.actions.at(-1)
                    ? "primary"
                    : "secondary"
              }
              className="min-h-12"
              onPress={() => dialog.answer(action.value)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
