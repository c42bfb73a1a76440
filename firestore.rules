rules_version = '2';

// A client writes only documents that its user owns. Cloud Functions write everything else.
// Whatever is not matched here, such as joinCodes, magicLinkTokens and rateLimits, is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function buildPath(collectionName, documentId) {
      return /databases/$(database)/documents/$(collectionName)/$(documentId);
    }

    function getData(collectionName, documentId) {
      return get(buildPath(collectionName, documentId)).data;
    }

    // A TV signs in under the id of its `displays` document. It is not a user.
    function isDisplay() {
      return request.auth != null && request.auth.uid.matches('display-.*');
    }

    function getOwnDisplay() {
      return getData('displays', request.auth.uid);
    }

    function isActiveDisplay() {
      return isDisplay() && request.time < getOwnDisplay().expiresAt;
    }

    function isDisplayOfTournament(tournamentId) {
      return isActiveDisplay() && getOwnDisplay().tournamentId == tournamentId;
    }

    function isDisplayOfLeague(clubId, leagueId) {
      return isActiveDisplay()
        && getOwnDisplay().clubId == clubId
        && getData('tournaments', getOwnDisplay().tournamentId).leagueId == leagueId;
    }

    // When a magic link verifies an address and revokes its password, the earlier ID tokens are
    // those that still say unverified. A verified address costs no look-up.
    function isSignedIn() {
      return request.auth != null
        && !isDisplay()
        && (request.auth.token.get('email_verified', false)
          || !exists(buildPath('tokenRevocations', request.auth.uid)));
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getOwnMembership(clubId) {
      return getData('memberships', clubId + '_' + request.auth.uid);
    }

    function isActiveMember(clubId) {
      return isSignedIn() && getOwnMembership(clubId).status == 'active';
    }

    function isOrganiser(clubId) {
      return isActiveMember(clubId) && getOwnMembership(clubId).get('role', 'player') == 'organiser';
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasOnly(keys) && request.resource.data.keys().hasAll(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function hasOwnDisplayName() {
      return request.resource.data.displayName == getData('users', request.auth.uid).displayName;
    }

    function buildSlotPath(tournamentId, slotIndex) {
      return /databases/$(database)/documents/tournaments/$(tournamentId)/slots/$(string(slotIndex));
    }

    match /users/{userId} {
      // The checks of displayNameSchema. A later rename goes through a function.
      function isDisplayName(name) {
        return isText(name, 2, 30)
          && name.matches('.*[\\p{L}\\p{N}\\p{P}\\p{S}].*')
          && !name.matches('(?s).*[\\p{Cc}\\x{ad}\\x{61c}\\x{115f}\\x{1160}\\x{180e}\\x{200b}\\x{200e}\\x{200f}\\x{2028}-\\x{202e}\\x{2060}-\\x{206f}\\x{2800}\\x{3164}\\x{feff}\\x{ffa0}].*')
          && name.lower().replace('[^a-z]', '') != 'formerplayer';
      }

      function isTextList(value, maxCount, maxTotalLength) {
        return value is list && value.size() <= maxCount && value.join('').size() <= maxTotalLength;
      }

      function isValidProfile() {
        let profile = request.resource.data;
        return profile.notifyTournaments is bool
          && profile.notifyMessages is bool
          && profile.get('notifyByMail', true) is bool
          && isTextList(profile.pushTokens, 20, 20 * 256)
          && isTextList(profile.blockedUserIds, 500, 500 * 128)
          && profile.chatReadAt is map && isTextList(profile.chatReadAt.keys(), 500, 500 * 128);
      }

      // A password change ends the sessions that began before it.
      function isCurrentSession() {
        return resource == null
          || request.auth.token.get('auth_time', 0) >= resource.data.get('minSignInTimeSec', 0);
      }

      allow get: if isUser(userId) && isCurrentSession();
      allow create: if isUser(userId)
        && hasExactKeys(['displayName', 'email', 'createdAt', 'pushTokens', 'notifyTournaments',
          'notifyMessages', 'blockedUserIds', 'chatReadAt'])
        && request.resource.data.email == request.auth.token.email
        && request.resource.data.createdAt == request.time
        && isDisplayName(request.resource.data.displayName)
        && isValidProfile();
      allow update: if isUser(userId)
        && isCurrentSession()
        && changesOnly(['pushTokens', 'notifyTournaments', 'notifyMessages', 'notifyByMail',
          'blockedUserIds', 'chatReadAt'])
        && isValidProfile();
    }

    match /clubs/{clubId} {
      allow read: if isSignedIn() && resource.data.visibility == 'public';
      allow get: if isActiveMember(clubId);
    }

    match /memberships/{membershipId} {
      function isValidJoin() {
        let membership = request.resource.data;
        let club = getData('clubs', membership.clubId);
        let keys = ['clubId', 'userId', 'displayName', 'clubName', 'status', 'joinedAt'];
        let isPublicJoin = club.visibility == 'public'
          && membership.status == 'active'
          && hasExactKeys(keys);
        return membership.clubName == club.name
          && !club.isArchived
          && (isPublicJoin || (
            club.visibility == 'private'
            && membership.status == 'pending'
            && hasExactKeys(keys.concat(['joinCode']))
            && getData('joinCodes', membership.joinCode).clubId == membership.clubId));
      }

      allow get: if isUser(membershipId.split('_')[1]);
      allow read: if isUser(resource.data.userId)
        || (resource.data.status == 'active' && isActiveMember(resource.data.clubId))
        || isOrganiser(resource.data.clubId);
      // A declined request can be made again.
      allow create, update: if isUser(request.resource.data.userId)
        && (resource == null || resource.data.status == 'declined')
        && membershipId == request.resource.data.clubId + '_' + request.auth.uid
        && request.resource.data.joinedAt == request.time
        && hasOwnDisplayName()
        && isValidJoin();
    }

    match /tournaments/{tournamentId} {
      allow read: if isOrganiser(resource.data.clubId);
      allow get: if resource.data.state != 'draft'
        && !resource.data.get('wasDraft', false)
        && isActiveMember(resource.data.clubId);
      allow get: if isDisplayOfTournament(tournamentId);
      // A list of cancelled tournaments could include a cancelled draft.
      allow list: if resource.data.state != 'draft'
        && resource.data.state != 'cancelled'
        && isActiveMember(resource.data.clubId);

      // A registration holds exactly one slot, so the number of slots enforces the capacity.
      match /slots/{slotId} {
        function getOwnRegistrationAfter() {
          return getAfter(buildPath('registrations', tournamentId + '_' + request.auth.uid)).data;
        }

        allow read: if isActiveMember(getData('tournaments', tournamentId).clubId);
        allow create: if isUser(request.resource.data.playerId)
          && hasExactKeys(['clubId', 'playerId'])
          && getOwnRegistrationAfter().status == 'registered'
          && getOwnRegistrationAfter().clubId == request.resource.data.clubId
          && string(getOwnRegistrationAfter().slotIndex) == slotId;
        allow delete: if isUser(resource.data.playerId)
          && getOwnRegistrationAfter().status == 'withdrawn';
      }
    }

    match /registrations/{registrationId} {
      function claimsFreeSlot() {
        let registration = request.resource.data;
        let tournament = getData('tournaments', registration.tournamentId);
        let slotPath = buildSlotPath(registration.tournamentId, registration.slotIndex);
        return registration.status == 'registered'
          && registration.clubId == tournament.clubId
          && registration.createdAt == request.time
          && hasOwnDisplayName()
          && isActiveMember(tournament.clubId)
          && tournament.state == 'scheduled'
          && request.time < tournament.startsAt
          && tournament.waitingList.size() == 0
          && registration.slotIndex is int
          && registration.slotIndex >= 0
          && registration.slotIndex < tournament.capacity
          && !exists(slotPath)
          && getAfter(slotPath).data.playerId == request.auth.uid;
      }

      function releasesSlot() {
        let registration = request.resource.data;
        return registration.status == 'withdrawn'
          && [registration.slotIndex, registration.tableNo, registration.seatNo] == [null, null, null]
          && getData('tournaments', registration.tournamentId).state == 'scheduled'
          && !existsAfter(buildSlotPath(registration.tournamentId, resource.data.slotIndex));
      }

      // Phones count the registrations again when the latest `answeredAt` changes, so none may
      // lie in the future. Version 1.0.0 does not write it.
      function hasValidAnswerTime() {
        return request.resource.data.get('answeredAt', request.time) <= request.time;
      }

      function hasRegistrationKeys() {
        let keys = ['clubId', 'tournamentId', 'playerId', 'userId', 'displayName', 'createdAt',
          'status', 'slotIndex', 'tableNo', 'seatNo', 'buyIns', 'finishPosition', 'points'];
        return hasExactKeys(keys) || hasExactKeys(keys.concat(['answeredAt']));
      }

      function hasInitialValues() {
        let registration = request.resource.data;
        return registration.buyIns == 1
          && [registration.tableNo, registration.seatNo] == [null, null]
          && [registration.finishPosition, registration.points] == [null, null];
      }

      allow get: if isUser(registrationId.split('_')[1]);
      allow read: if isUser(resource.data.userId) || isActiveMember(resource.data.clubId);
      allow read: if isDisplayOfTournament(resource.data.tournamentId);
      allow create: if isUser(request.resource.data.userId)
        && isUser(request.resource.data.playerId)
        && registrationId == request.resource.data.tournamentId + '_' + request.auth.uid
        && hasRegistrationKeys()
        && hasValidAnswerTime()
        && hasInitialValues()
        && claimsFreeSlot();
      allow update: if isUser(resource.data.userId)
        && resource.data.status == 'withdrawn'
        && changesOnly(['status', 'slotIndex', 'createdAt', 'displayName', 'answeredAt'])
        && hasValidAnswerTime()
        && claimsFreeSlot();
      allow update: if isUser(resource.data.userId)
        && resource.data.status == 'registered'
        && changesOnly(['status', 'slotIndex', 'tableNo', 'seatNo', 'answeredAt'])
        && hasValidAnswerTime()
        && releasesSlot();
    }

    match /messages/{messageId} {
      allow read: if isActiveMember(resource.data.clubId);
      // The id must pass the server's idSchema, or nobody could report or remove the message.
      allow create: if isUser(request.resource.data.userId)
        && messageId.matches('^[A-Za-z0-9-]{1,128}$')
        && hasExactKeys(['clubId', 'userId', 'displayName', 'body', 'createdAt', 'deleted'])
        && isText(request.resource.data.body, 1, 1000)
        && request.resource.data.createdAt == request.time
        && request.resource.data.deleted == false
        && hasOwnDisplayName()
        && isActiveMember(request.resource.data.clubId)
        && getAfter(buildPath('messageQuotas', request.auth.uid)).data.messageId == messageId;
      allow update: if isUser(resource.data.userId)
        && changesOnly(['deleted', 'body'])
        && request.resource.data.deleted == true
        && request.resource.data.body == '';
    }

    // Each message takes one of its sender's 30 slots, and a slot can be taken once a minute.
    match /messageQuotas/{userId} {
      function takesFreeSlot() {
        let quota = request.resource.data;
        let earlierTimes = resource == null ? {} : resource.data.sentTimes;
        return quota.slotId.matches('^[12]?[0-9]$')
          && quota.sentTimes.diff(earlierTimes).affectedKeys().hasOnly([quota.slotId])
          && quota.sentTimes[quota.slotId] == request.time
          && earlierTimes.get(quota.slotId, timestamp.value(0)) + duration.value(1, 'm') <= request.time;
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactKeys(['messageId', 'slotId', 'sentTimes'])
        && isText(request.resource.data.messageId, 1, 128)
        && takesFreeSlot();
    }

    match /invitations/{invitationId} {
      allow read: if isOrganiser(resource.data.clubId);
    }

    match /houseRules/{clubId} {
      allow get: if isActiveMember(clubId);
    }

    match /clockProbes/{userId} {
      function isOwnProbe() {
        return isUser(userId) || (isActiveDisplay() && request.auth.uid == userId);
      }

      allow get: if isOwnProbe();
      allow create, update: if isOwnProbe()
        && hasExactKeys(['probeId', 'writtenAt'])
        && isText(request.resource.data.probeId, 1, 40)
        && request.resource.data.writtenAt == request.time;
    }

    match /displays/{displayId} {
      allow get: if isDisplay() && request.auth.uid == displayId;
      allow read: if isOrganiser(resource.data.clubId);
    }

    match /pushMessages/{pushMessageId} {
      allow read, delete: if isUser(resource.data.userId);
    }

    match /leagues/{leagueId} {
      allow read: if isActiveMember(resource.data.clubId);
      allow get: if isDisplayOfLeague(resource.data.clubId, leagueId);
    }

    match /blindStructures/{structureId} {
      allow read: if isActiveMember(resource.data.clubId);
    }

    match /guests/{guestId} {
      allow read: if isActiveMember(resource.data.clubId);
    }

    match /tournamentEvents/{commandId} {
      allow read: if isActiveMember(resource.data.clubId);
      allow read: if isDisplayOfTournament(resource.data.tournamentId);
    }

    // The club comes from the id, so that a table that does not exist yet reads as missing.
    match /standings/{standingsId} {
      allow get: if isActiveMember(standingsId.split('_')[0]);
      allow get: if isDisplayOfLeague(standingsId.split('_')[0], standingsId.split('_')[1]);
    }

    match /clubSummaries/{clubId} {
      allow get: if isOrganiser(clubId);

      match /pages/{pageId} {
        allow read: if isOrganiser(clubId);
      }
    }

    match /messageReports/{reportId} {
      allow read: if isOrganiser(resource.data.clubId);
    }

    match /imports/{importId} {
      allow read: if isOrganiser(resource.data.clubId);
    }
  }
}
