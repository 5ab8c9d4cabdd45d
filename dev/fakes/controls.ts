import type { Services } from "@/services/services";

/** A simulated state of the phone that the dev panel and the tests can switch. */
export interface Condition<Value extends string = string> {
  key: string;
  label: string;
  /** The first is the default. */
  options: readonly Value[];
  get(): Value;
  set(value: Value): void;
}

/** Something that the dev panel and the tests can trigger. Without a label it is for tests only. */
export interface DevAction {
  key: string;
  label?: string;
  run(services: Services, argument: never): unknown;
}

const conditions = new Map<string, Condition>();
const actions = new Map<string, DevAction>();
const listeners = new Set<() => void>();
let conditionValues: Record<string, string> = {};

export function getConditionValues(): Record<string, string> {
  return conditionValues;
}

export function restoreConditionValues(values: Record<string, string>): void {
  conditionValues = values;
  for (const listener of listeners) listener();
}

export function subscribeToConditions(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setCondition(key: string, value: string): void {
  if (!conditions.get(key)?.options.includes(value)) {
    throw new Error(`No condition has key=${key} and option=${value}`);
  }
  restoreConditionValues({ ...conditionValues, [key]: value });
}

export function defineCondition<const Value extends string>(
  key: string,
  label: string,
  options: readonly Value[],
): Condition<Value> {
  const condition: Condition<Value> = {
    key,
    label,
    options,
    get: () => (conditionValues[key] as Value | undefined) ?? options[0],
    set: (value) => setCondition(key, value),
  };
  conditions.set(key, condition);
  return condition;
}

export function defineAction(action: DevAction): void {
  actions.set(action.key, action);
}

export function runAction(key: string, services: Services, argument?: unknown): unknown {
  const action = actions.get(key);
  if (!action) throw new Error(`No dev action has key=${key}`);
  return action.run(services, argument as never);
}

export function listConditions(): Condition[] {
  return [...conditions.values()];
}

export function listActions(): DevAction[] {
  return [...actions.values()];
}
