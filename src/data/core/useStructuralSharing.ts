import { replaceEqualDeep } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useRef } from 'react';

/** Reuses the unchanged parts of the previous value, so memoised rows skip rendering. */
export function useStructuralSharing<Value>(value: Value): Value {
  const previousRef = useRef(value);
  const sharedValue = useMemo(
    () => replaceEqualDeep(previousRef.current, value),
    [value],
  );
  useLayoutEffect(() => {
    previousRef.current = sharedValue;
  });
  return sharedValue;
}
