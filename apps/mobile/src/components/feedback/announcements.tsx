import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { announce } from '../../core/device/announce';
import { Text, type Props } from '../kit/Text';
import { useIsInert } from '../layout/Inert';

/** A new screen would cut the words off, and a figure that is still changing would be read many times. */
const SETTLE_MS = 400;

/** Has a screen reader say a message once, unless it is on another screen, or behind the lock or a sheet. */
export function useAnnouncement(...parts: (string | false | undefined)[]): void {
  const text = parts.filter(Boolean).join('\n');
  const inert = useIsInert();
  const screen = use(NavigationContext);
  const said = useRef('');
  useEffect(() => {
    if (!text) said.current = '';
    if (inert || text === said.current) return;
    const timer = setTimeout(() => {
      said.current = text;
      if (screen?.isFocused() ?? true) announce(text);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text, inert, screen]);
}

/** Text that a screen reader says when it appears or changes. */
export function LiveText(props: Props & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="status" {...props} />;
}

export const ErrorText = (props: Props & { children: string }) => (
  <LiveText role="alert" variant="detail" ink="error" {...props} />
);
