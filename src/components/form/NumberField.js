import { TextField } from './TextField';

/** A TextField with a numeric keypad, which has a decimal key when `allowsDecimals`. */
export function NumberField({ allowsDecimals = false, ...fieldProps }) {
  return <TextField inputMode={allowsDecimals ? 'decimal' : 'numeric'} {...fieldProps} />;
}
