import { useTranslation } from 'react-i18next';
import { openAppSettings } from '../../core/device/app-settings';
import { Button } from '../kit/Button';

/** For a notice about a denied permission. A browser has no settings page, and shows nothing. */
export function SettingsButton() {
  const { t } = useTranslation();
  if (!openAppSettings) return null;
  return <Button compact variant="secondary" label={t('common.openSettings')} onPress={openAppSettings} />;
}
