import {
  archiveField,
  moveField,
  removeField,
  upsertField,
} from '../../../src/domain/templateEdits';
import {selectLatestTemplate} from '../../../src/store/fieldTemplates/fieldTemplates.selectors';
import {
  selectDraftFields,
  selectHasTemplateChanges,
  selectPublishPhase,
  selectTemplateDraft,
} from '../../../src/store/fieldTemplates/templateDraft.selectors';
import {
  discardTemplateDraft,
  editTemplateDraft,
  publishTemplateDraft,
} from '../../../src/store/fieldTemplates/templateDraft.thunks';
import {leaveScoutTeam} from '../../../src/store/workspace/workspace.thunks';
import {ADMIN, createField} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {type FakeClient, startOfflineClient} from '../support/fakeClient';

installFakeClock();

let client: FakeClient;

beforeEach(async () => {
  client = await startOfflineClient({account: ADMIN});
});

const editDraft = applyEdit => client.dispatch(editTemplateDraft(applyEdit));
const addField = (label: string) =>
  editDraft(fields => upsertField(fields, createField({id: label, label})));
const publishDraft = () => client.dispatch(publishTemplateDraft());
const getLabels = (fields = client.select(selectDraftFields)) =>
  fields.map(field => field.label);

describe('editTemplateDraft', () => {
  it('keeps an edit across a restart', async () => {
    await addField('Cycles');

    client = await client.restart();

    expect(getLabels()).toEqual(['Auto points', 'Cycles']);
  });

  it('rejects and restores the draft when the write fails', async () => {
    await addField('Cycles');
    client.storage.failWrites();

    await expect(addField('Weight')).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
    expect(getLabels()).toEqual(['Auto points', 'Cycles']);
  });

  it('leaves no draft when an edit is undone', async () => {
    await addField('Cycles');
    await editDraft(fields => moveField(fields, 'Cycles', 0));
    await editDraft(fields => removeField(fields, 'Cycles'));

    expect(client.select(selectTemplateDraft)).toBeNull();
  });

  it('deletes neither a published nor a queued field', async () => {
    await addField('Cycles');
    await publishDraft();

    await editDraft(() => []);

    expect(getLabels()).toEqual(['Auto points', 'Cycles']);
  });

  it('includes a field that another admin publishes afterwards', async () => {
    await addField('Cycles');
    client.server.publishTemplate([
      createField({id: 'points'}),
      createField({label: 'Weight'}),
    ]);

    await client.setOnline(true);

    expect(getLabels()).toEqual(['Auto points', 'Cycles', 'Weight']);
  });
});

describe("another admin's later change to a field", () => {
  const receiveChange = changes => {
    client.server.publishTemplate([createField({id: 'points', ...changes})]);
    return client.setOnline(true);
  };

  it.each([{label: 'Renamed'}, {max: 50}, {archived: true}])(
    'is published as %j, in the order of a draft that only moved the field',
    async changes => {
      await addField('Cycles');
      await editDraft(fields => moveField(fields, 'points', 1));
      await receiveChange(changes);

      await publishDraft();
      await advanceTime();

      expect(client.server.templates.list()[2].fields).toMatchObject([
        {id: 'Cycles'},
        {id: 'points', ...changes},
      ]);
    },
  );

  it("does not replace the draft's own edit of that field", async () => {
    await editDraft(fields =>
      upsertField(fields, createField({id: 'points', label: 'Own label'})),
    );

    await receiveChange({label: 'Renamed'});

    expect(getLabels()).toEqual(['Own label']);
  });
});

describe('the end of the membership', () => {
  beforeEach(async () => {
    await addField('Cycles');
    await client.setOnline(true);
  });

  const rejoinAsAdmin = async () => {
    await advanceTime();
    client.server.addMember(ADMIN, 'admin');
    await advanceTime();
  };

  it('keeps the draft of a removed admin', async () => {
    client.server.removeMember(ADMIN.id);

    await rejoinAsAdmin();

    expect(getLabels()).toEqual(['Auto points', 'Cycles']);
  });

  it('discards the draft of an admin who leaves', async () => {
    await client.dispatch(leaveScoutTeam());

    await rejoinAsAdmin();

    expect(getLabels()).toEqual(['Auto points']);
  });
});

describe('discardTemplateDraft', () => {
  it('returns to the queued fields', async () => {
    await addField('Cycles');
    await publishDraft();
    await addField('Weight');

    await client.dispatch(discardTemplateDraft());

    expect(getLabels()).toEqual(['Auto points', 'Cycles']);
  });
});

describe('publishTemplateDraft', () => {
  beforeEach(() => addField('Cycles'));

  it('moves the draft to the queue', async () => {
    await publishDraft();

    expect(client.select(selectTemplateDraft)).toBeNull();
    expect(client.select(selectPublishPhase)).toBe('waiting');
  });

  it("resolves with the next version's id", async () => {
    const id = await publishDraft();
    await client.setOnline(true);
    expect(client.select(selectLatestTemplate)).toMatchObject({id, version: 2});
  });

  it('queues nothing when the fields are invalid', async () => {
    await editDraft(fields =>
      archiveField(removeField(fields, 'Cycles'), 'points'),
    );

    await expect(publishDraft()).rejects.toThrow(
      'A card needs at least one active field.',
    );
    expect(client.getQueue()).toEqual([]);
  });

  it('keeps the draft when the queue cannot be stored', async () => {
    client.storage.failWrites('syncQueue');

    await expect(publishDraft()).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
    expect(client.select(selectHasTemplateChanges)).toBe(true);
  });

  it('loses no field when the process ends after any write', async () => {
    const firstIndex = client.storage.snapshots.length;
    await publishDraft();
    await advanceTime(100);
    const snapshots = client.storage.snapshots.slice(firstIndex);

    expect(snapshots.length).toBeGreaterThan(1);
    for (const rows of snapshots) {
      client = await client.restart({rows});
      expect(getLabels()).toEqual(['Auto points', 'Cycles']);
    }
  });

  it('keeps an edit that is made while the queue is being stored', async () => {
    await Promise.all([publishDraft(), addField('Weight')]);

    expect(getLabels()).toEqual(['Auto points', 'Cycles', 'Weight']);
  });

  it('returns to the phase idle once the server confirms', async () => {
    await publishDraft();
    await client.setOnline(true);

    expect(client.select(selectPublishPhase)).toBe('idle');
  });
});
