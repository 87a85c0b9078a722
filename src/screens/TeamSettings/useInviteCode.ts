import {useEffect, useState} from 'react';

import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {sendRequest} from '../../store/session/sendRequest';
import {selectCanReadServer} from '../../store/syncStatus/syncStatus.selectors';

type InviteCodeState =
  {status: 'loading' | 'offline' | 'failed'} | {status: 'ready'; code: string};

/** The code is never stored on the phone: it changes whenever a member is removed. */
export const useInviteCode = (scoutTeamId: string) => {
  const dispatch = useAppDispatch();
  const services = useServices();
  const canSubscribe = useAppSelector(selectCanReadServer);
  const [inviteCode, setInviteCode] = useState<InviteCodeState>({
    status: 'loading',
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    // A code that someone is reading out stays on screen when the signal drops.
    const setStatusUnlessReady = (status: 'loading' | 'offline') =>
      setInviteCode(current =>
        current.status === 'ready' ? current : {status},
      );

    if (!canSubscribe) {
      setStatusUnlessReady('offline');
      return;
    }
    setStatusUnlessReady('loading');
    return services.scoutTeams.subscribeToInviteCodes(scoutTeamId, {
      onData: ([invite]) =>
        setInviteCode(
          invite ? {status: 'ready', code: invite.code} : {status: 'failed'},
        ),
      onDisconnect: () => setStatusUnlessReady('offline'),
      onError: () => setInviteCode({status: 'failed'}),
    });
  }, [services, scoutTeamId, canSubscribe, attemptCount]);

  return {
    inviteCode,
    retrySubscription: () => setAttemptCount(count => count + 1),
    regenerateCode: async () => {
      const {code} = await dispatch(
        sendRequest(({scoutTeams}) =>
          scoutTeams.regenerateInviteCode({scoutTeamId}),
        ),
      );
      setInviteCode({status: 'ready', code});
    },
  };
};
