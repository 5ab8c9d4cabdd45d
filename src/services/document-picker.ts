export interface PickedDocument {
  /** A copy in the app's cache, which `FileStore.importFile` takes over. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
