import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../features/submissions/application/submission';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';

const SCREENS = { movement: 'SendMovement', deposit: 'SendDeposit' } as const;

/** Leads back to a request whose result the user has not seen. */
export function UnsettledNotice<Request, Item>({ submission }: { submission: Submission<Request, Item> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = submission.useSubmissionState();
  if (!useIsFocused() || !('request' in state || 'item' in state)) return null;
  const { phase } = state;
  const kind = submission.kindOf('item' in state ? state.item : state.request);
  return (
    <Notice
      tone={phase === 'made' ? 'success' : 'warning'}
      title={t(`movements.sending.${phase}`, { name: t(`movements.sending.names.${kind}`) })}
    >
      <Button
        compact
        variant="secondary"
        label={t('movements.view')}
        onPress={() => navigation.navigate(SCREENS[submission.name], {})}
      />
    </Notice>
  );
}
