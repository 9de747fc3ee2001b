import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SERVICES } from '../../components/accounts/QuickActions';
import { NotificationsRow } from '../../components/alerts/NotificationsRow';
import { toastError } from '../../components/feedback/toast';
import { ContactTheBank } from '../../components/help/ContactTheBank';
import { Segmented } from '../../components/inputs/Segmented';
import { Row } from '../../components/kit/Row';
import { RowGroup, SectionCaption } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SecuritySection } from '../../components/lock/SecuritySection';
import { SignOutRow } from '../../components/session/SignOutRow';
import { appInfo } from '../../core/config/app-info';
import { APPEARANCES, chooseAppearance, useAppearance } from '../../theme/useColors';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('common.tabs.More')} onBack={null} />}>
      <RowGroup caption={t('more.organize')}>
        <Row
          icon="pricetags-outline"
          title={t('more.manageTags')}
          onPress={() => navigation.navigate('ManageTags')}
        />
        <Row
          icon="stats-chart-outline"
          title={t('more.spending')}
          onPress={() => navigation.navigate('Spending')}
        />
        <Row
          icon="receipt-outline"
          title={t('receipts.title')}
          onPress={() => navigation.navigate('Receipts')}
        />
      </RowGroup>
      <RowGroup caption={t('more.services')}>
        {SERVICES.map(({ route, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`accounts.actions.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <NotificationsRow />
      </RowGroup>
      <ContactTheBank />
      <SecuritySection />
      <SectionCaption>{t('more.appearance')}</SectionCaption>
      <Segmented
        label={t('more.appearance')}
        value={useAppearance()}
        onChange={(appearance) => void chooseAppearance(appearance).catch(toastError)}
        choices={APPEARANCES.map((value) => ({
          value,
          label: t(`more.appearances.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
      />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" ink="third" centered>
        {t('more.version', appInfo)}
      </Text>
    </Screen>
  );
}
