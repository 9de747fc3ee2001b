import type { TransferSuggestion } from '@bank/contract/wire/own-transfers';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '../../components/feedback/announcements';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { toastError } from '../../components/feedback/toast';
import { ButtonPair } from '../../components/history/ButtonPair';
import { Button } from '../../components/kit/Button';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SideRow } from '../../components/own-transfers/SideRow';
import { answerSuggestion, useTransferSuggestions } from '../../features/own-transfers/application/transfers';
import { space, TOUCH_TARGET } from '../../theme/tokens';

const keyOf = ({ fromId, toId }: TransferSuggestion) => fromId + toId;

function PairCard({ pair, isOpen }: { pair: TransferSuggestion; isOpen: boolean }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const {
    mutate,
    isPending,
    isSuccess,
    variables: answer,
  } = useMutation({
    mutationFn: (isTransfer: boolean) => answerSuggestion(pair, isTransfer),
    onError: toastError,
  });
  const choice = (isTransfer: boolean) => ({
    compact: true,
    needsConnection: true,
    disabled: isPending,
    onPress: () => mutate(isTransfer),
  });
  const outcome = answer ? 'marked' : 'dismissed';
  return (
    <RowGroup>
      <SideRow row={pair.from} />
      <SideRow row={pair.to} />
      <View style={styles.foot}>
        {isOpen ? (
          <ButtonPair>
            <Button variant="secondary" label={t('dismiss')} {...choice(false)} />
            <Button label={t('mark')} {...choice(true)} />
          </ButtonPair>
        ) : (
          <LiveText variant="row" ink="second" centered>
            {t(isSuccess ? outcome : 'settled')}
          </LiveText>
        )}
      </View>
    </RowGroup>
  );
}

export function TransferSuggestionsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const suggestions = useTransferSuggestions();
  const open = new Map(suggestions.items?.map((pair) => [keyOf(pair), pair]));
  // An answered pair keeps its place, or the next would slide under a second tap.
  const [opened] = useState(open);
  const shown = new Map([...opened, ...open]);
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={suggestions.refresh}>
      {!suggestions.items && <NotLoaded {...suggestions} />}
      {suggestions.items && shown.size === 0 && (
        <EmptyState icon="swap-horizontal" title={t('emptyTitle')} body={t('emptyBody')} />
      )}
      {shown.size > 0 && <Text ink="second">{t('hint')}</Text>}
      <OfflineNotice />
      {[...shown].map(([key, pair]) => (
        <PairCard key={key} pair={pair} isOpen={open.has(key)} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: { minHeight: TOUCH_TARGET + 2 * space.m, padding: space.m, justifyContent: 'center' },
});
