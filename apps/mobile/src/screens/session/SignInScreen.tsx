import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { ErrorNotice } from '../../components/feedback/Notice';
import { ContactTheBank } from '../../components/help/ContactTheBank';
import { SignInHelp } from '../../components/help/SignInHelp';
import { TextField } from '../../components/inputs/TextField';
import { BrandMark } from '../../components/kit/BrandMark';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconButton } from '../../components/kit/IconButton';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/layout/Screen';
import { CodeStep } from '../../components/session/CodeStep';
import { EndingNotice } from '../../components/session/EndingNotice';
import { UpdateNotice } from '../../components/update-gate/UpdateNotice';
import { appInfo } from '../../core/config/app-info';
import { submitter } from '../../core/forms';
import { i18n } from '../../core/i18n/i18n';
import type { Ending } from '../../features/session/domain/session';
import { signIn, useDemoUsers } from '../../features/session/application/sign-in';
import { radius, space } from '../../theme/tokens';

const schema = object({
  username: string()
    .trim()
    .required(() => i18n.t('session.usernameMissing')),
  password: string().required(() => i18n.t('session.passwordMissing')),
});

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen({ ending }: { ending: Ending }) {
  const { t } = useTranslation();
  const demoUsers = useDemoUsers();
  const [challengeId, setChallengeId] = useState<string>();
  const [revealed, setRevealed] = useState(false);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { username: '', password: '' } });
  const { control, formState } = form;
  const submit = submitter(form, async (credentials) => setChallengeId(await signIn(credentials)));
  const leaveCodeStep = (message?: string) => {
    setChallengeId(undefined);
    if (message) form.setError('root', { message });
  };
  const wasEndedElsewhere = ending.reason === 'revoked' || ending.reason === 'credentialsChanged';
  return (
    <Screen centered>
      <View style={styles.brand}>
        <BrandMark size={70} />
        <Text variant="hero" role="heading" centered maxFontSizeMultiplier={1.3}>
          {appInfo.bankName}
        </Text>
        <Text ink="second" centered>
          {t('session.greeting')}
        </Text>
      </View>
      <UpdateNotice />
      <EndingNotice {...ending} />
      {challengeId ? (
        <CodeStep challengeId={challengeId} onBack={leaveCodeStep} />
      ) : (
        <Card style={styles.card}>
          <TextField
            {...AS_TYPED}
            control={control}
            name="username"
            label={t('session.username')}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <TextField
            {...AS_TYPED}
            control={control}
            name="password"
            label={t('session.password')}
            autoComplete="current-password"
            secureTextEntry={!revealed}
            enterKeyHint="go"
            onSubmitEditing={submit}
            trailing={
              <IconButton
                bare
                ink="second"
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(revealed ? 'session.hidePassword' : 'session.showPassword')}
                onPress={() => setRevealed(!revealed)}
              />
            }
          />
          <ErrorNotice message={formState.errors.root?.message} />
          <Button label={t('session.signIn')} busy={formState.isSubmitting} onPress={submit} />
        </Card>
      )}
      {wasEndedElsewhere ? (
        <ContactTheBank caption={t('session.unexpectedEnd')} />
      ) : (
        <SignInHelp failure={formState.errors.root?.message} />
      )}
      {demoUsers.length > 0 && !challengeId && (
        <RowGroup caption={t('session.demoUsers')}>
          {demoUsers.map(({ purpose, ...credentials }) => (
            <Row
              key={credentials.username}
              title={credentials.username}
              detail={purpose}
              onPress={() => form.reset(credentials)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.s, paddingVertical: space.s },
  card: { borderRadius: radius.sheet, padding: space.l, gap: space.gutter },
});
