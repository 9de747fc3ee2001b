import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import type { IconName } from '../kit/Icon';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** The screen has no header, so this title is its heading. */
  wholeScreen?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, wholeScreen, children }: Props) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={80} />
      <Text variant={wholeScreen ? 'title' : 'heading'} role={wholeScreen ? 'heading' : undefined} centered>
        {title}
      </Text>
      {body !== undefined && (
        <Text ink="second" centered>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', padding: space.section, gap: space.m } });
