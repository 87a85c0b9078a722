import isEqual from 'lodash/isEqual';

import {PHOTO_LIMIT} from '../../src/domain/photo';
import {getPhotoKey} from '../../src/domain/photoChunk';
import {applyRobotProfileEdit} from '../../src/domain/robotProfile';
import {getMembershipId} from '../../src/domain/scoutTeam';
import {mergeTemplateFields} from '../../src/domain/templateMerge';
import {ServiceError} from '../../src/services/serviceError';
import type {FakeServer} from './fakeServer';

const putIfNewer = (collection, record) => {
  const stored = collection.get(record.id);
  return stored && stored.updatedAt >= record.updatedAt
    ? stored
    : collection.put(record);
};

const createDeletedError = (recordId: string) =>
  new ServiceError('not-found', `Record ${recordId} does not exist`, {
    reason: 'recordDeleted',
  });

/** Imitates the rules and the functions that store queued records. */
export const createRecordHandlers = (
  server: FakeServer,
  getUserId: () => string,
) => {
  const getMembership = (scoutTeamId, userId = getUserId()) =>
    server.memberships.get(getMembershipId(scoutTeamId, userId));

  const requireRole = (role, handler) => record => {
    const membership = getMembership(record.scoutTeamId);
    if (!membership || (role === 'admin' && membership.role !== 'admin')) {
      throw new ServiceError('permission-denied', `Requires the role ${role}`, {
        reason: membership ? 'notAdmin' : 'notMember',
      });
    }
    return handler(record);
  };

  const isWriteAllowed = ({card, existsOnServer}) => {
    const stored = server.cards.get(card.id);
    const isAcceptedVersion = stored
      ? card.updatedAt > stored.updatedAt || isEqual(card, stored)
      : !existsOnServer;
    return (
      isAcceptedVersion &&
      card.authorId === getUserId() &&
      getMembership(card.scoutTeamId)
    );
  };

  const countPhotos = ({season, teamNumber}) =>
    server.photos
      .list()
      .filter(
        photo =>
          !photo.deleted &&
          photo.season === season &&
          photo.teamNumber === teamNumber,
      ).length;

  return {
    getMembership,
    getCard: cardId => server.cards.get(cardId),
    writeCards: writes => {
      if (!writes.every(isWriteAllowed)) {
        throw new ServiceError(
          'permission-denied',
          'Missing or insufficient permissions',
        );
      }
      server.cards.put(...writes.map(write => write.card));
    },
    updateScoutCardAsAdmin: requireRole('admin', card => {
      if (!server.cards.get(card.id)) {
        throw createDeletedError(card.id);
      }
      return putIfNewer(server.cards, card);
    }),
    setEventFollowed: requireRole('scout', follow =>
      putIfNewer(server.follows, follow),
    ),
    updateTeamColors: requireRole('admin', ({scoutTeamId, ...change}) =>
      putIfNewer(server.scoutTeams, {
        ...server.scoutTeams.get(scoutTeamId),
        ...change,
      }),
    ),
    publishTemplate: requireRole('admin', ({id, scoutTeamId, fields}) => {
      const templates = server.templates
        .list()
        .filter(template => template.scoutTeamId === scoutTeamId);
      return (
        server.templates.get(id) ??
        server.templates.put({
          id,
          scoutTeamId,
          version: templates.length + 1,
          publishedAt: Date.now(),
          fields: mergeTemplateFields(templates.at(-1)?.fields ?? [], fields),
        })
      );
    }),
    saveRobotProfile: requireRole('scout', edit =>
      server.robotProfiles.put(
        applyRobotProfileEdit(
          server.robotProfiles.get(edit.id) ?? undefined,
          edit,
        ),
      ),
    ),
    savePhoto: requireRole('scout', photo => {
      if (!server.photos.get(photo.id) && countPhotos(photo) >= PHOTO_LIMIT) {
        throw new ServiceError(
          'failed-precondition',
          'The photo limit is reached',
          {reason: 'photoLimit'},
        );
      }
      return putIfNewer(server.photos, photo);
    }),
    deletePhoto: requireRole('scout', photo => {
      if (!server.photos.get(photo.id) && photo.authorId !== getUserId()) {
        throw createDeletedError(photo.id);
      }
      server.images.delete(getPhotoKey(photo));
      return putIfNewer(server.photos, photo);
    }),
  };
};
