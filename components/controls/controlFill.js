import { createContext, use } from 'react';
import { useColors } from '../../hooks/useColors';

/** Names the colour token that sets a field or chip apart from what is behind it. */
export const ControlFillContext = createContext('surface');

export function useControlFill() {
  return useColors()[use(ControlFillContext)];
}
