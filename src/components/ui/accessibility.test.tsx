import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { FieldError } from "./field-error";
import { Notice } from "./notice";
import { Switch } from "./switch";

function getAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}

/** Android announces through the live region instead. */
function expectAnnouncementOnIos(message: string) {
  expect(getAnnouncements()).toEqual(Platform.OS === "ios" ? [message] : []);
}

test("a field error is announced when it appears", () => {
  render(<FieldError />);
  screen.rerender(<FieldError message="Choose both airports." />);
  expectAnnouncementOnIos("Choose both airports.");
});

test("an error notice is announced", () => {
  render(<Notice isError title="Lookup unavailable" message="Check your connection." />);
  expectAnnouncementOnIos("Lookup unavailable");
});

test("an explanatory notice is not announced", () => {
  render(<Notice message="Search works offline." />);
  expect(getAnnouncements()).toEqual([]);
});

test("a switch passes its label in the prop that the native view reads", () => {
  render(<Switch label="Include photos" value onChange={jest.fn()} />);
  expect(screen.getByLabelText("Include photos")).toHaveProp(
    "accessibilityLabel",
    "Include photos",
  );
});
