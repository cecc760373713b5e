import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type AuthMethod = 'password' | 'code';

const METHOD_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'Email code' },
] as const;

interface MethodControlProps {
  value: AuthMethod;
  onChange(method: AuthMethod): void;
}

export function MethodControl(props: MethodControlProps): ReactElement {
  return <SegmentedControl label="Sign-in method" options={METHOD_OPTIONS} {...props} />;
}
