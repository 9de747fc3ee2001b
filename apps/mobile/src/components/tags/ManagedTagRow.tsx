import type { Tag } from '@bank/contract/wire/tags';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '../../theme/tokens';
import { useSurface } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Row';
import { tagTone } from './tag-looks';

interface Props {
  tag: Tag;
  onOpen: () => void;
  onEdit: () => void;
}

export function ManagedTagRow({ tag: { name, color, count }, onOpen, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, useSurface()]}>
      <View style={styles.link}>
        <Row
          icon="pricetag"
          tone={tagTone(color)}
          title={name}
          detail={count === 0 ? t('tags.unused') : t('tags.count', { count })}
          trailing={false}
          onPress={onOpen}
        />
      </View>
      <IconButton
        bare
        icon="create-outline"
        ink="second"
        label={t('tags.editNamed', { name })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.field,
    marginBottom: space.s,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    ...shadow.row,
  },
  link: { flex: 1 },
});
