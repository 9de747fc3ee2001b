import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SideBySide } from './SideBySide';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Beside the words, or under them with large text. */
  trailing?: ReactNode;
  /** An icon that keeps to the edge. A tappable row with neither this nor `trailing` shows a chevron. */
  mark?: ReactNode;
}

/** A line of a `RowGroup`. */
export function Row({ title, detail, icon, tone, trailing, mark, ...control }: RowProps) {
  const opens = control.onPress && trailing === undefined;
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.words}>
        <SideBySide beside={trailing}>
          <Text variant="row" ink={tone === 'error' ? 'error' : 'main'}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" ink="second">
              {detail}
            </Text>
          )}
        </SideBySide>
      </View>
      {mark ?? (opens && <Icon name="chevron-forward" size={18} ink="third" />)}
    </>
  );
  if (!control.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable {...control} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: { flex: 1 },
});
