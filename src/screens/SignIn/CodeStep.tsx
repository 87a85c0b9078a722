import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {InlineError} from '../../components/InlineError';
import {TextButton} from '../../components/TextButton';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifySignInCodeSchema,
} from '../../domain/account';
import {useServices} from '../../hooks/useServices';
import {isConnectionError} from '../../services/serviceError';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {RequestError} from '../shared/account/RequestError';
import {useSchemaForm} from '../shared/account/useSchemaForm';
import {CodeInput} from './CodeInput';
import {ResendCode} from './ResendCode';
import {SignInLayout} from './SignInLayout';
import type {SignInStepProps} from './signInSteps';

const isRejection = (error: unknown) =>
  Boolean(error) && !isConnectionError(error);

export const CodeStep = ({navigation, route}: SignInStepProps<'Code'>) => {
  const {email} = route.params;
  const {auth} = useServices();
  const {getFieldProps, submit, submission} = useSchemaForm({
    initialValues: {email, code: ''},
    schema: verifySignInCodeSchema,
    onSubmit: async (values, {resetForm}) => {
      try {
        // Not through `sendRequest`, which rejects when the user changes.
        await auth.signInWithCode(values);
      } catch (error) {
        if (isRejection(error)) {
          resetForm();
        }
        throw error;
      }
    },
  });
  const {
    value: code,
    error: validationError,
    onChangeText,
  } = getFieldProps('code');

  useEffect(() => {
    if (code.length === SIGN_IN_CODE_LENGTH) {
      submit();
    }
  }, [code, submit]);

  return (
    <SignInLayout title="Check your e-mail">
      <AppText color={colors.secondaryText}>
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
        <AppText variant="label">{email}</AppText>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <CodeInput
        value={code}
        isInvalid={validationError !== null || isRejection(submission.error)}
        onChangeText={onChangeText}
      />
      {validationError ? (
        <InlineError message={validationError} />
      ) : (
        <RequestError error={submission.error} onRetry={submit} />
      )}
      <Button
        label="Sign in"
        isLoading={submission.isRunning}
        onPress={submit}
      />
      <ResendCode email={email} onResend={() => onChangeText('')} />
      <View style={styles.changeAddress}>
        <TextButton
          label="Change e-mail address"
          icon="arrow-left"
          onPress={() => navigation.goBack()}
        />
      </View>
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  // Contains the whole touch target, which a `TextButton` extends past its text.
  changeAddress: {paddingVertical: spacing.lg, marginBottom: -spacing.md},
});
