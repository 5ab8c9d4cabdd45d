import { Alert } from "react-native";

import type { Dialog } from "@/services/dialog";

export const dialog: Dialog = {
  ask: ({ title, message, actions }) =>
    new Promise((resolve) => {
      const buttons = actions.map(({ label, style, value }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, buttons, {
        userInterfaceStyle: "dark",
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    }),
};
