import {applyTimeout} from '../../services/requestTimeout';
import {templateCache} from '../../store/fieldTemplates/fieldTemplates.slice';
import {followCache} from '../../store/followedEvents/followedEvents.slice';
import {photoCache} from '../../store/photos/photos.slice';
import type {RecordCollection} from '../../store/recordCollection';
import type {WorkspaceSyncContext} from '../syncContext';
import type {Acknowledgement} from './acknowledgement';
import {type Batch, isOwnCardEntry} from './batchSelection';
import {sendCardAsAdmin, sendOwnCards} from './sendCards';
import {sendPhoto} from './sendPhoto';
import {sendRobotProfile} from './sendRobotProfile';
import {sendTeamColors} from './sendTeamColors';

const acceptServerRecord = <ServerRecord>(
  cache: RecordCollection<ServerRecord>,
  record: ServerRecord,
): Acknowledgement => ({cache, cacheUpdate: cache.putRecords([record])});

/** Sends `batch` to the service that stores its kind of record. */
export const sendBatch = async (
  context: WorkspaceSyncContext,
  batch: Batch,
): Promise<Acknowledgement> => {
  const {fieldTemplates, followedEvents} = context.services;
  const [entry] = batch;
  const {kind, record} = entry;

  switch (kind) {
    case 'card':
      return isOwnCardEntry(entry)
        ? sendOwnCards(
            context,
            batch.filter(batchEntry => batchEntry.kind === 'card'),
          )
        : sendCardAsAdmin(context, record);
    case 'photo':
      return acceptServerRecord(photoCache, await sendPhoto(context, record));
    case 'follow':
      return acceptServerRecord(
        followCache,
        await applyTimeout(followedEvents.setEventFollowed(record)),
      );
    case 'template':
      return acceptServerRecord(
        templateCache,
        await applyTimeout(fieldTemplates.publishTemplate(record)),
      );
    case 'robotProfile':
      return sendRobotProfile(context, record);
    case 'teamColors':
      return sendTeamColors(context, record);
  }
};
