import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {requestSignInCodeSchema} from '../../domain/account';
import {useAppDispatch} from '../../hooks/storeHooks';
import {requestSignInCode} from '../../store/session/signIn.thunks';
import {RequestError} from '../shared/account/RequestError';
import {useSchemaForm} from '../shared/account/useSchemaForm';
import {SignInLayout} from './SignInLayout';
import type {SignInStepProps} from './signInSteps';
import {SocialSignInButtons} from './SocialSignInButtons';
import {UnsyncedWorkBanner} from './UnsyncedWorkBanner';

export const EmailStep = ({navigation}: SignInStepProps<'Email'>) => {
  const dispatch = useAppDispatch();
  const {getFieldProps, submit, submission} = useSchemaForm({
    initialValues: {email: ''},
    schema: requestSignInCodeSchema,
    onSubmit: async values => {
      const {email} = requestSignInCodeSchema.cast(values);
      await dispatch(requestSignInCode(email));
      navigation.navigate('Code', {email});
    },
  });

  return (
    <SignInLayout title="Sign in or sign up">
      <UnsyncedWorkBanner />
      <TextField
        {...getFieldProps('email')}
        label="E-mail"
        placeholder="you@school.org"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <RequestError error={submission.error} onRetry={submit} />
      <Button
        label="E-mail me a code"
        isLoading={submission.isRunning}
        onPress={submit}
      />
      <SocialSignInButtons />
    </SignInLayout>
  );
};
