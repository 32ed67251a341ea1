import { useEffect, useRef, type RefObject } from 'react';

/** Lets an event handler read `value` without becoming a new function each time that it changes. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  }, [value]);
  return ref;
}
