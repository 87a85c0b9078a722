import {useRef} from 'react';
import type {TextInput} from 'react-native';

import {ListPanel} from '../../components/ListPanel';
import {MenuRow} from '../../components/MenuRow';
import {Panel} from '../../components/Panel';
import {TextField} from '../../components/TextField';
import {INVITE_CODE_LENGTH} from '../../domain/scoutTeam';
import {DisplayNameField} from '../shared/account/DisplayNameField';
import type {TeamSetupForm} from './useTeamSetupForm';

interface Props {
  form: TeamSetupForm;
  /** Why the server rejected the invite code. */
  rejectionMessage: string | null;
}

export const JoinTeamFields = ({form, rejectionMessage}: Props) => {
  const inviteCodeRef = useRef<TextInput>(null);
  const inviteCodeProps = form.getFieldProps('inviteCode');

  return (
    <>
      <Panel>
        <DisplayNameField
          {...form.getFieldProps('displayName')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => inviteCodeRef.current?.focus()}
        />
        <TextField
          {...inviteCodeProps}
          ref={inviteCodeRef}
          label="Invite code"
          placeholder={`${INVITE_CODE_LENGTH} letters and digits`}
          error={inviteCodeProps.error ?? rejectionMessage}
          characterLimit={INVITE_CODE_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Panel>
      <ListPanel>
        <MenuRow
          icon="ticket-confirmation-outline"
          title="No code yet?"
          subtitle="Ask your team's admin to share it from Team settings."
        />
        <MenuRow
          icon="shield-lock-outline"
          title="Your e-mail stays private"
          subtitle="Teammates see only your name."
        />
      </ListPanel>
    </>
  );
};
