import { type ReactElement, useState } from 'react';
import { type Action, useSandbox } from './SandboxContext';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

interface ActionButtonProps {
  label: string;
  action: Action;
  isPrimary?: boolean;
}

export function ActionButton({ label, action, isPrimary }: ActionButtonProps): ReactElement {
  const { runAction } = useSandbox();
  const [isRunning, setIsRunning] = useState(false);

  async function handleClick(): Promise<void> {
    setIsRunning(true);
    await runAction(action);
    setIsRunning(false);
  }

  return (
    <button className={isPrimary ? 'primary' : ''} disabled={isRunning} onClick={handleClick}>
      {label}
    </button>
  );
}

export function TextField({
  label,
  onChange,
  ...inputProps
}: FieldProps<string> & { type?: string; placeholder?: string }): ReactElement {
  return (
    <label>
      {label}
      <input {...inputProps} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

/** `options` maps each value to its label. */
export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<NoInfer<Value>> & { options: Record<Value, string> }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
