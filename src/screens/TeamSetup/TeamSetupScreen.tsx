import {useState} from 'react';

import {Band} from '../../components/Band';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ScreenScroll} from '../../components/ScreenScroll';
import {SegmentedControl} from '../../components/SegmentedControl';
import {hasFailureReason} from '../../services/serviceError';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {ProfileButton} from '../shared/ProfileButton';
import {SignedInLayout} from '../shared/SignedInLayout';
import {CreateTeamFields} from './CreateTeamFields';
import {JoinTeamFields} from './JoinTeamFields';
import {RemovalNotice} from './RemovalNotice';
import {type SetupMode, useTeamSetupForm} from './useTeamSetupForm';

// Joining comes first: a team is created once, and joined by everyone else.
const MODE_SEGMENTS = [
  {value: 'join', label: 'Join with invite code'},
  {value: 'create', label: 'Create team'},
] as const;

export const TeamSetupScreen = () => {
  const [mode, setMode] = useState<SetupMode>('join');
  const form = useTeamSetupForm(mode);
  const {error, errorMessage, isRunning} = form.submission;
  const isCodeUnknown = hasFailureReason(error, 'unknownInviteCode');

  const changeMode = (selectedMode: SetupMode) => {
    form.clearErrors();
    setMode(selectedMode);
  };

  return (
    <SignedInLayout
      title="Your team"
      subtitle="Join or create one"
      headerAction={<ProfileButton />}>
      <ScreenScroll band={<Band />}>
        <RemovalNotice />
        <SegmentedControl
          segments={MODE_SEGMENTS}
          value={mode}
          onChange={changeMode}
        />
        <OfflineBanner />
        {mode === 'create' ? (
          <CreateTeamFields form={form} />
        ) : (
          <JoinTeamFields
            form={form}
            rejectionMessage={isCodeUnknown ? errorMessage : null}
          />
        )}
      </ScreenScroll>
      {/* An invalid field may be scrolled out of view. */}
      <BottomBar
        error={
          form.hasVisibleErrors || isCodeUnknown
            ? 'Check the highlighted fields.'
            : errorMessage
        }>
        <Button
          label={mode === 'create' ? 'Create team' : 'Join team'}
          isLoading={isRunning}
          onPress={form.submit}
        />
      </BottomBar>
    </SignedInLayout>
  );
};
