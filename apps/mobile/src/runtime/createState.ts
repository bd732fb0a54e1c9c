import { action, observable } from 'mobx';

export interface State<Value> {
  get: () => Value;
  set: (value: Value) => void;
}

/** An observable reference to an immutable value. */
export function createState<Value>(initialValue: Value): State<Value> {
  const box = observable.box(initialValue, { deep: false });
  return { get: () => box.get(), set: action((value: Value) => box.set(value)) };
}
