import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/services/document-picker";
import type { HistoryServices } from "@/services/history-services";
import type { BaseServices } from "@/services/services";

const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Any type: storage providers label CSV and zip files in many ways, and the content is checked.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};

export function createHistoryServices(_base: BaseServices): HistoryServices {
  return { documentPicker };
}
