import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode } from 'react';

const Freeze = memo(
  ({ children }: PropsWithChildren<{ isFrozen: boolean }>) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/** Ignores new `children` while another screen covers this one. */
export function FreezeOnBlur({ children }: PropsWithChildren): ReactNode {
  return <Freeze isFrozen={!useIsFocused()}>{children}</Freeze>;
}
