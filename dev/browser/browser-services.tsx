import type { ReactNode } from "react";
import { captureRef } from "react-native-view-shot";

import { COLORS } from "@/lib/colors";
import type { DateTimePickerProps } from "@/services/date-time-picker";
import type { BaseServices } from "@/services/services";

function DateTimePicker({ mode, value, label, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        margin: "4px 16px 16px",
        padding: 12,
        border: 0,
        borderRadius: 12,
        background: COLORS.raised,
        color: COLORS.foreground,
        colorScheme: "dark",
        font: "18px GeistMono-Regular",
      }}
    />
  );
}

async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = uri.slice(uri.lastIndexOf("/") + 1);
  link.click();
}

/** The stand-ins that need a DOM. Sharing a file downloads it. */
export const BROWSER_SERVICES: Partial<BaseServices> = {
  DateTimePicker,
  shareSheet: { shareFile: downloadFile },
  captureView: (view, size) => captureRef(view, { format: "jpg", result: "data-uri", ...size }),
};
