/** A value with change listeners, in the shape that `useSyncExternalStore` expects. */
export interface Observable<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

interface ObservableList<Item> extends Omit<Observable<Item[]>, 'setValue'> {
  /** Appends `item`, and returns the function that removes it. */
  addItem: (item: Item) => () => void;
}

export function createObservableList<Item>(): ObservableList<Item> {
  const { getValue, setValue, subscribe } = createObservable<Item[]>([]);
  return {
    getValue,
    subscribe,
    addItem(item) {
      setValue([...getValue(), item]);
      return () => setValue(getValue().toSpliced(getValue().indexOf(item), 1));
    },
  };
}
