/** Returns a function that runs one `operation` per key at a time; other callers share its result. */
export function createCoalescer<Result>(): (
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, operation) => {
    const result = pendingResults.get(key) ?? operation().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
