rules_version = '2';

// A client writes only its own cards and photo chunks; functions write the
// rest. Whatever is not allowed here is denied, `signInCodes` and `rateLimits`
// included. The limits repeat those of the schemas in src/domain/.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function getMembershipPath(scoutTeamId) {
      return /databases/$(database)/documents/memberships/$(scoutTeamId + '_' + request.auth.uid);
    }

    function isMember(scoutTeamId) {
      return isSignedIn() && exists(getMembershipPath(scoutTeamId));
    }

    function isAdmin(scoutTeamId) {
      return isSignedIn() && get(getMembershipPath(scoutTeamId)).data.role == 'admin';
    }

    function isAuthorAndMember(record) {
      return isSignedIn() && record.authorId == request.auth.uid && isMember(record.scoutTeamId);
    }

    function hasExactKeys(record, keys) {
      return record.keys().toSet() == keys.toSet();
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // The maximum is below the functions', so that an author cannot choose an
    // `updatedAt` that no admin's edit can exceed.
    function isEpochMillis(value) {
      return isIntegerInRange(value, 0, timestamp.date(9000, 1, 1).toMillis());
    }

    match /users/{userId} {
      allow get: if isSignedIn() && userId == request.auth.uid;
    }

    match /scoutTeams/{scoutTeamId} {
      allow get: if isMember(scoutTeamId);
    }

    match /memberships/{membershipId} {
      allow read: if isMember(resource.data.scoutTeamId);
      // A removed member reads the absence to diagnose a denied write.
      allow get: if isSignedIn() && membershipId.matches('[^_]+_' + request.auth.uid);
    }

    match /inviteCodes/{code} {
      allow read: if isAdmin(resource.data.scoutTeamId);
    }

    match /fieldTemplates/{templateId} {
      allow read: if isMember(resource.data.scoutTeamId);
    }

    match /followedEvents/{followedEventId} {
      allow read: if isMember(resource.data.scoutTeamId);
    }

    match /robotProfiles/{robotProfileId} {
      allow read: if isMember(resource.data.scoutTeamId);
    }

    match /photos/{photoId} {
      allow read: if isMember(resource.data.scoutTeamId);
    }

    match /scoutCards/{cardId} {
      // Rules have no loops, so the entries of `values` are not checked.
      function isValidCard(card) {
        return hasExactKeys(card, [
            'id', 'scoutTeamId', 'eventKey', 'teamNumber', 'templateId', 'templateVersion',
            'values', 'authorId', 'createdAt', 'updatedAt', 'deleted', 'serverUpdatedAt'
          ])
          && card.id == cardId
          && isId(card.id)
          && isId(card.scoutTeamId)
          && isId(card.eventKey)
          && isIntegerInRange(card.teamNumber, 1, 99999)
          && isId(card.templateId)
          && isIntegerInRange(card.templateVersion, 1, 9007199254740991)
          && card.values is map
          && card.values.size() <= 200
          && isEpochMillis(card.createdAt)
          && isEpochMillis(card.updatedAt)
          && card.deleted is bool
          && card.serverUpdatedAt == request.time;
      }

      function isReplay() {
        return getChangedKeys().hasOnly(['serverUpdatedAt']);
      }

      allow read: if isMember(resource.data.scoutTeamId);
      // The app reads the absence to learn that a card was purged.
      allow get: if isSignedIn() && resource == null;
      allow create: if isValidCard(request.resource.data)
        && isAuthorAndMember(request.resource.data);
      allow update: if isValidCard(request.resource.data)
        && !getChangedKeys().hasAny(['authorId', 'scoutTeamId', 'createdAt'])
        && (request.resource.data.updatedAt > resource.data.updatedAt || isReplay())
        && isAuthorAndMember(resource.data);
    }

    match /photoChunks/{chunkId} {
      function isValidChunk(chunk) {
        return hasExactKeys(chunk, [
            'scoutTeamId', 'authorId', 'photoId', 'index', 'chunkCount', 'data', 'serverUpdatedAt'
          ])
          && isId(chunk.scoutTeamId)
          && isId(chunk.photoId)
          && isIntegerInRange(chunk.chunkCount, 1, 4)
          && isIntegerInRange(chunk.index, 0, chunk.chunkCount - 1)
          && chunkId == chunk.authorId + '_' + chunk.photoId + '_' + string(chunk.index)
          && chunk.data is string
          && isIntegerInRange(chunk.data.size(), 1, 900000)
          && chunk.serverUpdatedAt == request.time;
      }

      allow read: if isMember(resource.data.scoutTeamId);
      // A missing chunk names no workspace, and means that its photo was deleted.
      allow get: if isSignedIn() && resource == null;
      allow create: if isValidChunk(request.resource.data)
        && isAuthorAndMember(request.resource.data);
      // A retry rewrites chunks. An author who has changed workspace can neither
      // move nor alter the chunks that the previous one displays.
      allow update: if isValidChunk(request.resource.data)
        && !getChangedKeys().hasAny(['authorId', 'scoutTeamId'])
        && isAuthorAndMember(resource.data);
      allow delete: if isAuthorAndMember(resource.data);
      // The app deletes every chunk id that a photo can have, in one batch.
      allow delete: if isSignedIn() && resource == null
        && chunkId.matches(request.auth.uid + '_.+');
    }

    match /events/{eventKey} {
      allow read: if isSignedIn();
    }

    match /teams/{teamNumber} {
      allow read: if isSignedIn();
    }

    match /directory/status {
      allow get: if isSignedIn();
    }
  }
}
