import { merchantOf } from '@bank/contract/merchants';
import { isSplit, MAX_PARTS } from '@bank/contract/parts';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { Segmented } from '../../components/inputs/Segmented';
import { Button } from '../../components/kit/Button';
import { useSingleTap } from '../../components/kit/double-taps';
import { Money } from '../../components/kit/Money';
import { RowGroup } from '../../components/kit/RowGroup';
import { SideBySide } from '../../components/kit/SideBySide';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { ShareField, UntaggedShare } from '../../components/splits/ShareField';
import { SplitBar } from '../../components/splits/SplitBar';
import { TagField } from '../../components/tags/TagField';
import { useSplitForm } from '../../features/tags/application/useSplitForm';
import { useTransaction } from '../../features/transactions/application/useTransaction';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/tokens';

const UNITS = ['amount', 'percent'] as const;

function SplitEditor({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const { finish, screensToLeave } = useFormExit();
  const form = useSplitForm(row, (saved) => finish(t(isSplit(saved) ? 'splits.saved' : 'splits.removed')));
  const [typed, setTyped] = useState('');
  const singleTap = useSingleTap();
  const { shares, whole } = form;
  const evenly = shares.length > 1 && (
    <Button compact variant="secondary" label={t('splits.evenly')} onPress={form.splitEvenly} />
  );
  return (
    <>
      <View style={styles.top}>
        <SideBySide beside={evenly}>
          <Text variant="label" ink="second" numberOfLines={2}>
            {merchantOf(row)}
          </Text>
          <Money variant="figure" amount={whole} />
        </SideBySide>
        <SplitBar shares={shares} whole={whole} />
      </View>
      {shares.length === 0 ? (
        <Text ink="second">{t('splits.firstTag')}</Text>
      ) : (
        <>
          <Segmented
            label={t('splits.unit')}
            choices={UNITS.map((value) => ({ value, label: t(`splits.units.${value}`) }))}
            value={form.unit}
            onChange={form.setUnit}
          />
          <RowGroup>
            {shares.map((share) => (
              <ShareField
                key={share.tag.name}
                share={share}
                form={form}
                onDrop={
                  row.tags.some(({ id }) => id === share.tag.id) ? undefined : () => form.drop(share.tag)
                }
              />
            ))}
            {form.untagged > 0 && <UntaggedShare form={form} />}
          </RowGroup>
        </>
      )}
      <ErrorNotice message={form.problem} />
      {shares.length < MAX_PARTS && (
        <TagField
          transactionId={row.id}
          label={t('splits.addTag')}
          applied={shares.map(({ tag }) => ({ id: tag.name, ...tag }))}
          typed={typed}
          onType={setTyped}
          onChoose={form.add}
          singleTap={singleTap}
        />
      )}
      <OfflineNotice />
      <Button
        label={t('splits.save')}
        needsConnection
        disabled={shares.length === 0}
        busy={form.saving}
        onPress={form.save}
      />
      {isSplit(row) && (
        <Button
          variant="link"
          label={t('splits.remove')}
          needsConnection
          disabled={form.saving}
          onPress={form.unsplit}
        />
      )}
      <DiscardGuard dirty={form.dirty || typed.trim() !== ''} screensToLeave={screensToLeave} />
    </>
  );
}

export function SplitScreen({ route }: ScreenProps<'Split'>) {
  const { t } = useTranslation();
  const state = useTransaction(route.params.transactionId);
  return (
    <Screen header={<Header title={t('splits.title')} />}>
      {state.gone && <EmptyState icon="receipt-outline" tone="neutral" title={t('transactions.gone')} />}
      {state.row ? <SplitEditor row={state.row} /> : !state.gone && <NotLoaded {...state} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.m } });
