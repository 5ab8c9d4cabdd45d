/** The system's picker: inline on iOS, a dialog on Android. It is open while mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:MM, with no time zone. */
  value: string;
  label: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}
