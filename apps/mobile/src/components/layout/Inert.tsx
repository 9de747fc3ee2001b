import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

const InertContext = createContext(false);

export const useIsInert = (): boolean => use(InertContext);

/** While `when` holds, nothing inside can be touched, focused or read aloud. */
export function Inert({ when = true, style, ...rest }: ViewProps & { when?: boolean }) {
  // Only the browser build knows `inert`, and phones ignore it.
  const unreachable = when && { 'aria-hidden': true, inert: true };
  return (
    <InertContext value={useIsInert() || when}>
      <View
        {...rest}
        {...unreachable}
        collapsable={false}
        style={[style, when && { pointerEvents: 'none' }]}
      />
    </InertContext>
  );
}
