export interface DialogAction<Value> {
  label: string;
  value: Value;
  style?: "default" | "cancel" | "destructive";
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  actions: DialogAction<Value>[];
}

/** The system's modal alert. */
export interface Dialog {
  /** Resolves to the chosen action's value, or null if the dialog was dismissed. */
  ask<Value>(request: DialogRequest<Value>): Promise<Value | null>;
}
