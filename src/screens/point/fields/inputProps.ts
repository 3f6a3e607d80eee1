export interface FieldInputProps<Input = string> {
  label: string;
  input: Input;
  error?: string;
  onChange(input: Input): void;
}
