import {selectLatestTemplate} from '../../../src/store/fieldTemplates/fieldTemplates.selectors';
import {
  editTemplateDraft,
  publishTemplateDraft,
} from '../../../src/store/fieldTemplates/templateDraft.thunks';
import {saveDraft} from '../../../src/store/scoutCards/cardDrafts.thunks';
import {delayResponse, dropResponse} from '../../fakes/fakeNetwork';
import {ADMIN, createField} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {startClient} from '../support/fakeClient';

installFakeClock();

const FIRST_VERSION = {templateId: 'template-1', templateVersion: 1};

let admin;
let scout;

beforeEach(async () => {
  admin = await startClient({account: ADMIN});
  scout = await startClient({server: admin.server});
});

const publishLabel = async label => {
  await admin.dispatch(
    editTemplateDraft(() => [createField({id: 'points', label})]),
  );
  await admin.dispatch(publishTemplateDraft());
  await advanceTime();
};

const expectLatestTemplate = (version, label) => {
  for (const client of [admin, scout]) {
    expect(client.select(selectLatestTemplate)).toMatchObject({
      version,
      fields: [{label}],
    });
  }
};

it('keeps the previous version until an offline publish syncs', async () => {
  await admin.setOnline(false);

  await publishLabel('Renamed');
  expectLatestTemplate(1, 'Auto points');

  await admin.setOnline(true);
  expectLatestTemplate(2, 'Renamed');
});

it('publishes only the last of two offline submissions', async () => {
  await admin.setOnline(false);
  await publishLabel('First');
  await publishLabel('Second');

  await admin.setOnline(true);

  expectLatestTemplate(2, 'Second');
});

it('publishes a submission that is made during the upload of another', async () => {
  admin.network.intercept('publishTemplate', delayResponse(1_000));
  await publishLabel('First');
  await publishLabel('Second');

  await advanceTime(2_000);

  expectLatestTemplate(3, 'Second');
});

it('creates one version when the response is lost', async () => {
  admin.network.intercept('publishTemplate', dropResponse);
  await publishLabel('Renamed');
  admin.network.clearInterceptors();

  await advanceTime(5_000);

  expectLatestTemplate(2, 'Renamed');
  expect(admin.getQueue()).toEqual([]);
});

it('saves and uploads a draft on its own version after a publish', async () => {
  const draft = scout.openDraft({points: 1});
  await scout.dispatch(saveDraft(draft));
  await publishLabel('Renamed');

  await scout.editCard(draft.id, {points: 2});
  await advanceTime();

  expect(scout.server.cards.list()).toMatchObject([FIRST_VERSION]);
});

it('uploads a pending card on its own version after a publish', async () => {
  await scout.setOnline(false);
  await scout.addCard();
  await publishLabel('Renamed');

  await scout.setOnline(true);

  expect(scout.server.cards.list()).toMatchObject([FIRST_VERSION]);
});
