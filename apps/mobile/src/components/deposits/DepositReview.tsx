import { CHECK_SIDES, type CheckSide } from '@bank/contract/deposits';
import type { DepositRequest } from '@bank/contract/wire/deposits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { submitDeposit, useDepositRepeatCheck } from '../../features/deposits/application/deposits';
import type { CheckPhoto } from '../../features/deposits/application/useCheckPhoto';
import { space } from '../../theme/tokens';
import { Notice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';
import { Headline } from '../submissions/Headline';
import { RepeatWarning } from '../submissions/RepeatWarning';
import { CheckImage } from './CheckImage';
import { DepositFacts } from './DepositFacts';

export function DepositReview({
  request,
  photos,
}: {
  request: DepositRequest;
  photos: Record<CheckSide, CheckPhoto>;
}) {
  const { t } = useTranslation();
  const repeat = useDepositRepeatCheck(request);
  return (
    <>
      <Headline icon="arrow-down" tone="teal" title={t('deposits.checkDeposit')} amount={request.amount} />
      <DepositFacts deposit={request} />
      <View style={styles.pair}>
        {CHECK_SIDES.map((side) => (
          <View key={side} style={styles.side}>
            <CheckImage side={side} uri={photos[side].uri} />
            <Text aria-hidden variant="caption" ink="second" centered>
              {t(`deposits.sides.${side}`)}
            </Text>
          </View>
        ))}
      </View>
      <Notice title={t('deposits.keepCheck')} />
      <RepeatWarning kind="deposit" {...repeat} />
      <OfflineNotice />
      <Button
        label={t('deposits.submit')}
        needsConnection
        busy={repeat.checking}
        onPress={() => void submitDeposit(request, { front: photos.front.jpeg, back: photos.back.jpeg })}
      />
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.m }, side: { flex: 1, gap: 6 } });
