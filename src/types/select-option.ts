import type { LucideIcon } from 'lucide-react-native';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}
