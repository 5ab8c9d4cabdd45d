import type { DocumentPicker } from "./document-picker";

export interface HistoryServices {
  documentPicker: DocumentPicker;
}
