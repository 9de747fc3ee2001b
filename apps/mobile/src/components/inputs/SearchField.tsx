import { MAX_QUERY_LENGTH } from '@bank/contract/search';
import { useTranslation } from 'react-i18next';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

type Props = TextBoxProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      bare
      icon="close-circle"
      ink="third"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextBox
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" size={18} ink="third" />}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}
