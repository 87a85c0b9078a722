import {saveRobotProfile} from '../../../src/store/robotProfiles/robotProfiles.thunks';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  delayRequest,
  delayResponse,
  dropResponse,
} from '../../fakes/fakeNetwork';
import {SEASON, SECOND_SCOUT, TEAM_NUMBER} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../support/clock';
import {startClient, startOfflineClient} from '../support/fakeClient';

installFakeClock();

const expectSyncedProfile = (clients, notes, conflictingNotes) => {
  for (const client of clients) {
    expect(client.getRobotProfile()).toMatchObject({notes, conflictingNotes});
    expect(client.getQueue()).toEqual([]);
  }
};

describe('two members edit one profile offline', () => {
  let earlier;
  let later;

  beforeEach(async () => {
    earlier = await startOfflineClient();
    later = await startOfflineClient({
      server: earlier.server,
      account: SECOND_SCOUT,
    });
    await earlier.saveRobotNotes('Slow intake');
    await advanceTime(1_000);
    await later.saveRobotNotes('Fast climb');
  });

  it.each([
    ['first', () => [later, earlier]],
    ['last', () => [earlier, later]],
  ])(
    'keeps the later edit, and the other notes, when it uploads %s',
    async (_title, getOrder) => {
      for (const client of getOrder()) {
        await client.setOnline(true);
      }

      expectSyncedProfile([earlier, later], 'Fast climb', ['Slow intake']);
    },
  );

  it("keeps the other notes when they arrive before the later edit's response", async () => {
    later.network.intercept('saveRobotProfile', delayResponse(1_000));
    await later.setOnline(true);
    await earlier.setOnline(true);

    await advanceTime(1_000);

    expectSyncedProfile([earlier, later], 'Fast climb', ['Slow intake']);
  });

  it('tells the member whose edit lost on upload', async () => {
    await later.setOnline(true);
    await earlier.setOnline(true);

    expect(earlier.select(selectNotices)).toEqual([
      expect.stringContaining('Your notes are kept'),
    ]);
  });

  it('removes the other notes with the next edit that displayed them', async () => {
    await earlier.setOnline(true);
    await later.setOnline(true);

    await earlier.saveRobotNotes('Fast climb, slow intake');
    await advanceTime();

    expectSyncedProfile([earlier, later], 'Fast climb, slow intake', []);
  });
});

it('merges a losing edit of only the drivetrain, without a notice', async () => {
  const earlier = await startOfflineClient();
  const later = await startClient({
    server: earlier.server,
    account: SECOND_SCOUT,
  });
  await earlier.dispatch(
    saveRobotProfile(
      {
        season: SEASON,
        teamNumber: TEAM_NUMBER,
        drivetrain: 'Swerve',
        notes: '',
      },
      undefined,
    ),
  );
  await advanceTime(1_000);
  await later.saveRobotNotes('Fast climb');
  await advanceTime();

  await earlier.setOnline(true);

  expect(later.getRobotProfile()).toMatchObject({
    drivetrain: 'Swerve',
    notes: 'Fast climb',
  });
  expect(earlier.select(selectNotices)).toEqual([]);
});

describe("one member's edits do not conflict", () => {
  it('when both are made offline', async () => {
    const client = await startClient();
    await client.saveRobotNotes('First');
    await advanceTime();
    await client.setOnline(false);
    await client.saveRobotNotes('Second');
    await client.saveRobotNotes('Third');

    await client.setOnline(true);

    expectSyncedProfile([client], 'Third', []);
  });

  it.each([
    ['during the upload of the first', delayRequest(1_000)],
    ['after the response to the first was lost', dropResponse],
  ])('when the second is made %s', async (_title, interceptor) => {
    const client = await startClient();
    client.network.intercept('saveRobotProfile', interceptor);
    await client.saveRobotNotes('First');
    await advanceTime();
    client.network.clearInterceptors();

    await client.saveRobotNotes('Second');
    await advanceTime(5_000);

    expectSyncedProfile([client], 'Second', []);
  });
});
