export interface Option<T> {
  value: T;
  label: string;
}

/** The props of every single-choice control. */
export interface ChoiceProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function buildOptions<T>(values: readonly T[], getLabel: (value: T) => string): Option<T>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
