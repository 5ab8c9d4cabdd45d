import { Alert } from "react-native";

import { dialog } from "./dialog";

const showAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

function openDialog() {
  const answer = dialog.ask({
    title: "Delete flight?",
    actions: [
      { label: "Cancel", value: "cancel", style: "cancel" },
      { label: "Delete", value: "delete", style: "destructive" },
    ],
  });
  const [, , buttons, options] = showAlert.mock.calls[0];
  return { answer, buttons, options };
}

test("resolves to the value of the pressed button", async () => {
  const { answer, buttons } = openDialog();
  buttons?.find(({ text }) => text === "Delete")?.onPress?.();
  expect(await answer).toBe("delete");
});

test("resolves to null when Android's back button dismisses it", async () => {
  const { answer, options } = openDialog();
  options?.onDismiss?.();
  expect(await answer).toBeNull();
});
