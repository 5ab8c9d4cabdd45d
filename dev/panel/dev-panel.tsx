import IconTool from "@tabler/icons-react-native/IconTool";
import { useState, useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { GlassButton } from "@/components/ui/glass-button";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

import {
  getConditionValues,
  listActions,
  listConditions,
  runAction,
  setCondition,
  subscribeToConditions,
} from "../fakes/controls";

function PanelContent({ onClose }: { onClose: () => void }): ReactNode {
  const services = useServices();
  const values = useSyncExternalStore(subscribeToConditions, getConditionValues);
  const changeCondition = useAction(setCondition);
  const triggerAction = useAction(async (key: string) => {
    await runAction(key, services);
    onClose();
  });

  return (
    <ScrollView
      className="absolute inset-0 bg-background"
      contentContainerClassName="gap-6 px-4 py-16"
    >
      <Button label="Close" variant="secondary" onPress={onClose} />
      <Section title="Actions">
        <RowGroup>
          {listActions().map(
            ({ key, label }) =>
              label && <Row key={key} label={label} onPress={() => triggerAction.run(key)} />,
          )}
        </RowGroup>
      </Section>
      {listConditions().map(({ key, label, options }) => (
        <Section key={key} title={label}>
          <View className="flex-row flex-wrap gap-2">
            {options.map((option) => (
              <Button
                key={option}
                label={option}
                variant={option === (values[key] ?? options[0]) ? "primary" : "secondary"}
                className="min-h-11"
                onPress={() => changeCondition.run(key, option)}
              />
            ))}
          </View>
        </Section>
      ))}
    </ScrollView>
  );
}

/** Lists every action and condition that the loaded fakes define. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <PanelContent onClose={() => setIsOpen(false)} />;
  return (
    <View className="absolute top-1/3 -left-2 opacity-70">
      <GlassButton icon={IconTool} label="Dev panel" onPress={() => setIsOpen(true)} />
    </View>
  );
}
