import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useId, type ReactNode } from 'react';
import './controls.css';

export const Icon = ({ name }: { name: IoniconsIconName }) => (
  <Ionicons name={name} size={18} color="inherit" aria-hidden />
);

interface CardProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export const Card = ({ title, accessory, children }: CardProps) => (
  <section className="card" aria-label={title}>
    <header>
      <h2>{title}</h2>
      {accessory}
    </header>
    {children}
  </section>
);

interface ButtonProps {
  icon: IoniconsIconName;
  label: string;
  onClick(): void;
}

export const Button = ({ icon, label, onClick }: ButtonProps) => (
  <button type="button" className="button" onClick={onClick}>
    <Icon name={icon} />
    {label}
  </button>
);

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export function createOptions<Key extends string>(labels: Record<Key, string>) {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Key, label }));
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: Array<SelectOption<Value>>;
  isHighlighted?: boolean;
  onChange(value: Value): void;
}

/** Values are compared as JSON. One that is not among `options` shows as that JSON. */
export function SelectField<Value>({
  label,
  value,
  options,
  isHighlighted,
  onChange,
}: SelectFieldProps<Value>) {
  const id = useId();
  const valueJson = JSON.stringify(value);
  const isListed = options.some(option => JSON.stringify(option.value) === valueJson);
  return (
    <div className="field" data-highlighted={isHighlighted}>
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={valueJson}
        onChange={event => onChange(JSON.parse(event.target.value))}
      >
        {!isListed && <option>{valueJson}</option>}
        {options.map(option => (
          <option key={option.label} value={JSON.stringify(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}

interface TextFieldProps {
  label: string;
  value: string;
  placeholder?: string;
  /** Called on Enter and on blur, if the text changed. */
  onCommit(text: string): void;
}

export const TextField = ({ label, value, placeholder, onCommit }: TextFieldProps) => (
  <label className="field">
    {label}
    <input
      key={value}
      defaultValue={value}
      placeholder={placeholder}
      spellCheck={false}
      onBlur={({ target }) => target.value !== value && onCommit(target.value)}
      onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
    />
  </label>
);
