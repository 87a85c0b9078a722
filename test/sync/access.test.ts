import {auth} from '../../dev/backend/admin';
import {findInviteCode} from '../../dev/backend/workspaces';
import {selectCachedCard} from '../../src/store/scoutCards/scoutCards.selectors';
import {selectSessionStage} from '../../src/store/session/session.selectors';
import {signOut} from '../../src/store/session/session.thunks';
import {joinScoutTeam} from '../../src/store/workspace/workspace.thunks';
import {waitUntil} from './support/waitUntil';
import {
  retryWithoutFaults,
  startTwoClients,
  waitForBackoff,
} from './support/workspaceFixture';

let workspace;
let admin;
let scout;
let adminCardId;

beforeEach(async () => {
  ({workspace, admin, scout} = await startTwoClients());
  adminCardId = await admin.addCard();
  await scout.waitForDownload(() => scout.getCards().length === 1);
});

const waitForStage = stage =>
  scout.waitForDownload(() => scout.select(selectSessionStage) === stage);

it('keeps the queue through a revoked sign-in, and uploads it after the next', async () => {
  const {userId} = workspace.scout;
  await auth.updateUser(userId, {disabled: true});
  // The Firestore emulator accepts any ID token, so the proxy rejects this one.
  scout.proxy.setFaults(() => 401);

  await scout.addCard();
  await waitForStage('signedOut');
  expect(scout.getQueue()).toMatchObject([{syncState: 'pending'}]);

  await auth.updateUser(userId, {disabled: false});
  scout.proxy.clearFaults();
  await scout.signIn();
  await scout.waitForUploads();
  expect(await workspace.readDocuments('scoutCards')).toHaveLength(2);
});

it('leaves storage empty after a sign-out during an upload', async () => {
  const writeCards = jest.spyOn(scout.services.scoutCards, 'writeCards');
  scout.proxy.setLatency(600);
  await scout.addCard();
  await waitUntil(() => scout.proxy.countRequests('commit') === 1);

  await scout.dispatch(signOut());
  await writeCards.mock.results[0].value;

  expect(await workspace.readDocuments('scoutCards')).toHaveLength(2);
  expect(await scout.services.storage.getAllKeys()).toEqual([]);
});

describe('a removed member', () => {
  const removeScout = () =>
    admin.services.memberships.removeMember({
      scoutTeamId: workspace.scoutTeamId,
      userId: workspace.scout.userId,
    });

  const removeWhileOffline = async () => {
    await scout.disconnect();
    await scout.addCard();
    await removeScout();
    scout.reconnect();
    await waitForStage('noTeam');
  };

  const expectRemoval = () => {
    expect(scout.getQueue()).toMatchObject([
      {syncState: 'failed', syncError: 'No longer a member'},
    ]);
    expect(scout.select(selectCachedCard, adminCardId)).toBeUndefined();
  };

  it('keeps only the failed card when online at the removal', async () => {
    scout.proxy.setFaults(() => 503);
    await scout.addCard();
    await waitForBackoff(scout);

    await removeScout();
    await waitForStage('noTeam');

    expectRemoval();
  });

  it('keeps only the failed card when reconnecting after the removal', async () => {
    await removeWhileOffline();

    expectRemoval();
    expect(await workspace.readDocuments('scoutCards')).toHaveLength(1);
  });

  it('uploads the card after rejoining', async () => {
    await removeWhileOffline();
    const inviteCode = await findInviteCode(workspace.scoutTeamId);

    await scout.dispatch(joinScoutTeam({inviteCode, displayName: 'Sam'}));
    await retryWithoutFaults(scout);
    await scout.waitForDownload(() => scout.getCards().length === 2);

    expect(await workspace.readDocuments('scoutCards')).toEqual(
      scout.getCards(),
    );
  });
});
