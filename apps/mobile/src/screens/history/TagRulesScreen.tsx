import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineNotice } from '../../components/feedback/Notice';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { RuleSheet } from '../../components/tag-rules/RuleSheet';
import { tagTone } from '../../components/tags/tag-looks';
import { TagChip } from '../../components/tags/TagChip';
import { useRules } from '../../features/tag-rules/application/rules';
import type { RuleDraft } from '../../features/tag-rules/application/useRuleForm';

export function TagRulesScreen() {
  const { t } = useTranslation();
  const state = useRules();
  const { items: rules } = state;
  const [draft, setDraft] = useState<RuleDraft>();
  return (
    <Screen header={<Header title={t('history.rules.title')} />} onRefresh={state.refresh}>
      {!rules && <NotLoaded {...state} />}
      {rules?.length === 0 && (
        <EmptyState
          icon="flash-outline"
          title={t('history.rules.emptyTitle')}
          body={t('history.rules.emptyBody')}
        />
      )}
      {rules && rules.length > 0 && (
        <>
          <Text ink="second">{t('history.rules.intro')}</Text>
          <RowGroup>
            {rules.map((rule) => (
              <Row
                key={rule.id}
                icon="flash-outline"
                tone={tagTone(rule.tag.color)}
                title={rule.byMerchant ? rule.contains : t('history.rules.phrase', { text: rule.contains })}
                trailing={
                  <View style={styles.tag}>
                    <TagChip tag={rule.tag} />
                  </View>
                }
                onPress={() => setDraft(rule)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <OfflineNotice />
      <Button
        icon="add"
        label={t('history.rules.add')}
        needsConnection
        onPress={() => setDraft({ contains: '', tagId: '' })}
      />
      {draft && <RuleSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tag: { maxWidth: '100%' } });
