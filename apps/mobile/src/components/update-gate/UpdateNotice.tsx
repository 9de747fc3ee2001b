import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { useBankContact } from '../../features/update-gate/application/bank-contact';
import { dismissVersion } from '../../features/update-gate/application/policy';
import { useAdvice, useOldSystem } from '../../features/update-gate/application/updating';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { StoreButton } from './StoreButton';

/** The countdown to this version's retirement, which stays, or the offer of a newer one, which can be turned down. */
export function UpdateNotice() {
  const { t } = useTranslation();
  const advice = useAdvice();
  const oldSystem = useOldSystem();
  const phone = useBankContact()?.supportPhone;
  if (advice?.kind === 'retiring') {
    const { version, day, daysLeft } = advice;
    const when = daysLeft > 0 ? 'later' : daysLeft === 0 ? 'today' : 'overdue';
    const detail = oldSystem
      ? [
          t('updateGate.oldSystem.detail', { ...oldSystem }),
          phone && t('updateGate.oldSystem.call', { phone }),
        ]
      : [
          daysLeft > 0 && t('updateGate.daysLeft', { count: daysLeft }),
          t('updateGate.retiringDetail', { version }),
        ];
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={t(`updateGate.retiring.${when}`, { day: formatDay(day) })}
        detail={detail.filter(Boolean).join(' ')}
      >
        {!oldSystem && <StoreButton compact />}
      </Notice>
    );
  }
  if (!advice || oldSystem) return null;
  return (
    <Notice icon="download-outline" title={t('updateGate.available', { version: advice.version })}>
      <StoreButton compact />
      <Button
        compact
        variant="secondary"
        label={t('updateGate.notNow')}
        onPress={() => dismissVersion(advice.version)}
      />
    </Notice>
  );
}
