import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SearchField } from '../../components/inputs/SearchField';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { LongList } from '../../components/layout/LongList';
import { Screen } from '../../components/layout/Screen';
import { TagMerchantsRow } from '../../components/merchants/TagMerchantsRow';
import { ManagedTagRow } from '../../components/tags/ManagedTagRow';
import { useTags } from '../../features/tags/application/tags';
import { FINDABLE_FROM, tagsHolding } from '../../features/tags/domain/offers';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';

export function ManageTagsScreen({ navigation }: ScreenProps<'ManageTags'>) {
  const { t } = useTranslation();
  const tags = useTags();
  const [typed, setTyped] = useState('');
  const shown = tags.items && tagsHolding(tags.items, typed);
  const top = (
    <View style={styles.top}>
      <RowGroup>
        <TagMerchantsRow />
        <Row
          icon="flash-outline"
          title={t('tags.rules')}
          detail={t('tags.rulesHint')}
          onPress={() => navigation.navigate('TagRules')}
        />
      </RowGroup>
      <Button
        icon="add"
        label={t('tags.new')}
        needsConnection
        onPress={() => navigation.navigate('TagForm', {})}
      />
      {(typed !== '' || (tags.items?.length ?? 0) >= FINDABLE_FROM) && (
        <SearchField
          label={t('tags.find')}
          placeholder={t('tags.find')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </View>
  );
  const nothing = typed ? (
    <EmptyState icon="search-outline" title={t('tags.noMatch')} />
  ) : (
    <EmptyState icon="pricetags-outline" title={t('tags.emptyTitle')} body={t('tags.emptyBody')} />
  );
  return (
    <Screen scrolls={false} header={<Header title={t('tags.manage')} />}>
      <OfflineBanner updatedAt={tags.updatedAt} />
      <LongList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ManagedTagRow
            tag={item}
            onOpen={() => navigation.navigate('TagPage', { tagId: item.id })}
            onEdit={() => navigation.navigate('TagForm', { tagId: item.id })}
          />
        )}
        onRefresh={tags.refresh}
        ListHeaderComponent={top}
        ListEmptyComponent={shown ? nothing : <NotLoaded {...tags} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingVertical: space.gutter, gap: space.m } });
