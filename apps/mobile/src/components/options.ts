export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several values. */
export interface SelectionProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
