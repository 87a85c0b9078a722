import {saveRobotProfile} from '../../../src/store/robotProfiles/robotProfiles.thunks';
import {selectNotices} from '../../../src/store/syncStatus/syncStatus.selectors';
import {
  delayRequest,
  delayResponse,
  dropResponse,
} from '../../fakes/fakeNetwork';
import {SEASON, SECOND_SCOUT, TEAM_NUMBER} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {startClient, startOfflineClient} from '../support/fakeClient';

installFakeClock();

const expectSyncedProfile = (clients, notes, conflictingNotes) => {
  for (const client of clients) {
    expect(client.getRobotProfile()).toMatchObject({notes, conflictingNotes});
    expect(client.getQueue()).toEqual([]);
  }
};

describe('two members edit one profile offline', () => {
  let earlierClient;
  let laterClient;

  beforeEach(async () => {
    earlierClient = await startOfflineClient();
    laterClient = await startOfflineClient({
      server: earlierClient.server,
      account: SECOND_SCOUT,
    });
    await earlierClient.saveRobotNotes('Slow intake');
    await advanceTime(1_000);
    await laterClient.saveRobotNotes('Fast climb');
  });

  it.each([
    ['first', () => [laterClient, earlierClient]],
    ['last', () => [earlierClient, laterClient]],
  ])(
    'keeps the later edit, and the other notes, when it uploads %s',
    async (_title, getOrder) => {
      for (const client of getOrder()) {
        await client.setOnline(true);
      }

      expectSyncedProfile([earlierClient, laterClient], 'Fast climb', [
        'Slow intake',
      ]);
    },
  );

  it("keeps the other notes when they arrive before the later edit's response", async () => {
    laterClient.network.intercept('saveRobotProfile', delayResponse(1_000));
    await laterClient.setOnline(true);
    await earlierClient.setOnline(true);

    await advanceTime(1_000);

    expectSyncedProfile([earlierClient, laterClient], 'Fast climb', [
      'Slow intake',
    ]);
  });

  it('tells the member whose edit lost on upload', async () => {
    await laterClient.setOnline(true);
    await earlierClient.setOnline(true);

    expect(earlierClient.select(selectNotices)).toEqual([
      expect.stringContaining('Your notes are kept'),
    ]);
  });

  it('removes the other notes with the next edit that displayed them', async () => {
    await earlierClient.setOnline(true);
    await laterClient.setOnline(true);

    await earlierClient.saveRobotNotes('Fast climb, slow intake');
    await advanceTime();

    expectSyncedProfile(
      [earlierClient, laterClient],
      'Fast climb, slow intake',
      [],
    );
  });
});

describe('a losing edit of only the drivetrain', () => {
  let earlierClient;
  let laterClient;

  beforeEach(async () => {
    earlierClient = await startOfflineClient();
    laterClient = await startClient({
      server: earlierClient.server,
      account: SECOND_SCOUT,
    });
    await earlierClient.dispatch(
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
    await laterClient.saveRobotNotes('Fast climb');
    await advanceTime();
  });

  it('is merged into the later edit', async () => {
    await earlierClient.setOnline(true);

    expect(laterClient.getRobotProfile()).toMatchObject({
      drivetrain: 'Swerve',
      notes: 'Fast climb',
    });
  });

  it('causes no notice', async () => {
    await earlierClient.setOnline(true);

    expect(earlierClient.select(selectNotices)).toEqual([]);
  });

  it('is kept by an edit from a phone that has not received it', async () => {
    await laterClient.setOnline(false);
    await earlierClient.setOnline(true);

    await laterClient.saveRobotNotes('Fast climb, slow intake');
    await laterClient.setOnline(true);

    expect(earlierClient.getRobotProfile()).toMatchObject({
      drivetrain: 'Swerve',
      notes: 'Fast climb, slow intake',
    });
  });

  it('is cleared by an edit that displayed it, also after a second offline edit', async () => {
    await earlierClient.setOnline(true);
    await laterClient.setOnline(false);

    // `saveRobotNotes` submits an empty drivetrain.
    await laterClient.saveRobotNotes('New chassis');
    await laterClient.saveRobotNotes('New chassis tomorrow');
    await laterClient.setOnline(true);

    expect(earlierClient.getRobotProfile().drivetrain).toBe('');
  });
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
