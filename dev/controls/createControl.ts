/** A setting of the browser preview. The control panel shows it, and stand-ins read it. */
export interface Control<Value extends string = string> {
  name: string;
  label: string;
  /** The first option is the default. */
  options: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: () => void): () => void;
}

export function getControlStorageKey(name: string): string {
  return `control.${name}`;
}

export function createControl<const Value extends string>(
  name: string,
  label: string,
  options: readonly Value[],
): Control<Value> {
  const storageKey = getControlStorageKey(name);
  const listeners = new Set<() => void>();
  return {
    name,
    label,
    options,
    getValue: () =>
      options.find(option => option === localStorage.getItem(storageKey)) ?? options[0],
    setValue(value) {
      localStorage.setItem(storageKey, value);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
