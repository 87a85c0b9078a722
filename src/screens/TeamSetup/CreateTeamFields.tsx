import {useRef} from 'react';
import type {TextInput} from 'react-native';

import {AppText} from '../../components/AppText';
import {Panel} from '../../components/Panel';
import {TextField} from '../../components/TextField';
import {TEAM_NUMBER_MAX} from '../../domain/directory';
import {TEAM_NAME_MAX_LENGTH} from '../../domain/scoutTeam';
import {DisplayNameField} from '../shared/account/DisplayNameField';
import {TeamColorsEditor} from '../shared/account/TeamColorsEditor';
import type {TeamSetupForm} from './useTeamSetupForm';

interface Props {
  form: TeamSetupForm;
}

export const CreateTeamFields = ({form}: Props) => {
  const {values, errors, getFieldProps, setValue} = form;
  const teamNameRef = useRef<TextInput>(null);
  const teamNumberRef = useRef<TextInput>(null);
  const teamNumberProps = getFieldProps('teamNumber');
  const isNumberPastLimit = Number(values.teamNumber) > TEAM_NUMBER_MAX;

  return (
    <>
      <Panel>
        <DisplayNameField
          {...getFieldProps('displayName')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => teamNameRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('name')}
          ref={teamNameRef}
          label="Team name"
          placeholder="Like Circuit Breakers"
          characterLimit={TEAM_NAME_MAX_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => teamNumberRef.current?.focus()}
        />
        <TextField
          {...teamNumberProps}
          ref={teamNumberRef}
          label="Team number"
          placeholder="Like 4321"
          error={isNumberPastLimit ? errors.teamNumber : teamNumberProps.error}
          inputMode="numeric"
        />
      </Panel>
      <Panel title="Colours">
        <TeamColorsEditor
          teamName={values.name.trim() || 'Your team'}
          teamColors={values}
          onChange={setValue}
        />
      </Panel>
      <AppText variant="secondary" align="center">
        You'll be the admin, and can invite teammates next.
      </AppText>
    </>
  );
};
