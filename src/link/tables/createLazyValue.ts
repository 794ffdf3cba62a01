/** Returns a getter that calls `createValue` on its first call, which keeps it out of start-up. */
export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
