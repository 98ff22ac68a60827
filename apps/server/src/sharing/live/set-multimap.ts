/** Maps each key to a set of values, and drops a key with its last value. */
export class SetMultimap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Set<Value>>();

  get(key: Key): Value[] {
    return [...(this.valuesByKey.get(key) ?? [])];
  }

  values(): Value[] {
    return [...this.valuesByKey.values()].flatMap((values) => [...values]);
  }

  add(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key) ?? new Set();
    this.valuesByKey.set(key, values.add(value));
  }

  delete(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.valuesByKey.delete(key);
  }
}
