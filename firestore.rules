rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Authorization reads the membership document: custom claims are stale for up to an hour.
    // The limits in this file repeat those in src/domain, and the rules tests compare the two.

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembership() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    function isApproved() {
      return request.auth != null && getMembership().status == 'approved';
    }

    function isMember(complexId) {
      return isApproved() && getMembership().complexId == complexId;
    }

    function isManager(complexId) {
      return isMember(complexId) && getMembership().role == 'manager';
    }

    function isOwner(data, userId) {
      return isUser(userId) && isMember(data.complexId);
    }

    // Lets a member learn that a document is missing, which a retried create relies on.
    function isMissing() {
      return resource == null && isApproved();
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalPhone(value) {
      return value == null || (value is string && value.matches('[+][0-9]{6,15}'));
    }

    function isInComplex(collectionName, id, complexId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(id)).data.complexId == complexId;
    }

    // A media id starts with its uploader and its parent. The app loads no other URL scheme.
    function isOwnImage(urls, index, prefix) {
      return urls.size() <= index
        || (isText(urls[index], 1, 300)
          && (!urls[index].matches('media://.*') || urls[index].split('[.]')[0] == prefix));
    }

    function areOwnImages(urls, maxCount, kind, parentId) {
      let prefix = 'media://' + request.auth.uid + '-' + kind + '-' + parentId;
      return urls is list && urls.size() <= maxCount
        && isOwnImage(urls, 0, prefix) && isOwnImage(urls, 1, prefix)
        && isOwnImage(urls, 2, prefix) && isOwnImage(urls, 3, prefix)
        && isOwnImage(urls, 4, prefix) && isOwnImage(urls, 5, prefix);
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
    }

    function canReadContent(data, authorId) {
      return isMember(data.complexId)
        && (data.hidden == false || isUser(authorId) || isManager(data.complexId));
    }

    // Property

    match /complexes/{complexId} {
      function isValidOffice(data) {
        let emergencyPhone = data.get('emergencyPhone', null);
        let officeHours = data.get('officeHours', null);
        return isOptionalPhone(data.get('officePhone', null))
          && (isOptionalPhone(emergencyPhone) || emergencyPhone.matches('[0-9]{2,6}'))
          && (officeHours == null || isText(officeHours, 1, 200));
      }

      allow get: if request.auth != null;
      allow update: if isManager(complexId)
        && changesOnly(['officePhone', 'emergencyPhone', 'officeHours'])
        && isValidOffice(request.resource.data);
    }

    match /towers/{towerId} {
      function isValidTower(data) {
        return isManager(data.complexId) && isId(towerId)
          && hasExactKeys(['complexId', 'name', 'sort'])
          && isText(data.name, 1, 40) && data.sort is int;
      }

      allow read: if request.auth != null;
      allow create: if isValidTower(request.resource.data);
      allow update: if isValidTower(request.resource.data) && changesOnly(['name', 'sort']);
    }

    match /areas/{areaId} {
      function isValidArea(data) {
        return isManager(data.complexId) && isId(areaId)
          && hasExactKeys(['complexId', 'name', 'towerId', 'active', 'sort'])
          && isText(data.name, 1, 40) && data.active is bool && data.sort is int;
      }

      function hasValidTower(data) {
        return data.towerId == null || isInComplex('towers', data.towerId, data.complexId);
      }

      allow read: if isMember(resource.data.complexId);
      allow create: if isValidArea(request.resource.data) && hasValidTower(request.resource.data);
      allow update: if isValidArea(request.resource.data)
        && (changesOnly(['name', 'active', 'sort'])
          || (changesOnly(['name', 'active', 'sort', 'towerId']) && hasValidTower(request.resource.data)));
    }

    // Accounts

    match /users/{userId} {
      allow read: if isUser(userId) || isManager(resource.data.complexId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'phone', 'showPhone'])
        && isText(request.resource.data.displayName, 2, 40)
        && isOptionalPhone(request.resource.data.phone)
        && request.resource.data.showPhone is bool;
    }

    match /memberships/{userId} {
      allow read: if isUser(userId) || isManager(resource.data.complexId);
    }

    match /residentProfiles/{userId} {
      allow get: if isMissing();
      allow read: if isMember(resource.data.complexId);
    }

    match /auditLog/{entryId} {
      allow read: if isManager(resource.data.complexId);
    }

    // Announcements

    match /announcements/{announcementId} {
      function isInAudience(data) {
        return isMember(data.complexId)
          && (data.towerIds == [] || getMembership().towerId in data.towerIds);
      }

      function isValidAnnouncement(data) {
        return isId(announcementId)
          && hasExactKeys(['complexId', 'authorId', 'title', 'body', 'urgency', 'towerIds', 'pinned',
            'imageUrls', 'createdAt'])
          && isUser(data.authorId)
          && isText(data.title, 1, 120) && isText(data.body, 1, 5000)
          && data.urgency in ['normal', 'urgent']
          && data.towerIds is list && data.towerIds.size() <= 30
          && data.pinned is bool
          && areOwnImages(data.imageUrls, 4, 'announcements', announcementId)
          && data.createdAt == request.time;
      }

      allow get: if isMissing();
      allow read: if isManager(resource.data.complexId) || isInAudience(resource.data);
      allow create: if isManager(request.resource.data.complexId)
        && isValidAnnouncement(request.resource.data);
    }

    match /announcementReads/{readId} {
      function isValidRead(data) {
        return isOwner(data, data.userId)
          && hasExactKeys(['complexId', 'announcementId', 'userId', 'towerId', 'readAt'])
          && readId == data.announcementId + '_' + data.userId
          && isInComplex('announcements', data.announcementId, data.complexId)
          && data.towerId == getMembership().towerId
          && data.readAt == request.time;
      }

      allow read: if isOwner(resource.data, resource.data.userId)
        || isManager(resource.data.complexId);
      allow create: if isValidRead(request.resource.data);
    }

    // Notifications

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data, resource.data.userId);
      allow update: if isOwner(resource.data, resource.data.userId)
        && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /notificationPrefs/{userId} {
      function areFlags(flags, keys) {
        return flags is map && flags.keys().hasOnly(keys) && flags.values().hasOnly([true, false]);
      }

      function areValidPreferences(data) {
        return data.userId == userId
          && data.keys().hasOnly(['complexId', 'userId', 'types', 'categories'])
          && areFlags(data.get('types', {}),
            ['announcement', 'mention', 'reply', 'message', 'maintenance'])
          && areFlags(data.get('categories', {}),
            ['general', 'questions', 'events', 'recommendations', 'safety']);
      }

      allow get: if isUser(userId) && isApproved();
      allow create, update: if isOwner(request.resource.data, userId)
        && areValidPreferences(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      function isValidToken(data) {
        return isOwner(data, data.userId)
          && hasExactKeys(['complexId', 'userId', 'token', 'platform', 'updatedAt'])
          && isText(data.token, 1, 500) && isText(data.platform, 1, 20)
          && data.updatedAt == request.time;
      }

      allow get, delete: if isUser(resource.data.userId);
      allow create: if isValidToken(request.resource.data);
      allow update: if isUser(resource.data.userId) && isValidToken(request.resource.data);
    }

    match /pushes/{pushId} {
      allow read: if isUser(resource.data.userId) && isApproved();
      allow update: if isOwner(resource.data, resource.data.userId)
        && changesOnly(['tokens']) && resource.data.tokens.hasAll(request.resource.data.tokens);
    }

    // Community

    // Checks the shape only. The server resolves the ranges and the users.
    function isMention(mentions, index) {
      return mentions.size() <= index
        || (mentions[index].size() == 3 && isId(mentions[index].userId)
          && mentions[index].start is int && mentions[index].end is int);
    }

    function areMentions(mentions) {
      return mentions is list && mentions.size() <= 10
        && isMention(mentions, 0) && isMention(mentions, 1) && isMention(mentions, 2)
        && isMention(mentions, 3) && isMention(mentions, 4) && isMention(mentions, 5)
        && isMention(mentions, 6) && isMention(mentions, 7) && isMention(mentions, 8)
        && isMention(mentions, 9);
    }

    function isAuthorEdit(maxTextLength) {
      return isOwner(resource.data, resource.data.authorId)
        && resource.data.hidden == false
        && request.time < resource.data.createdAt + duration.value(24, 'h')
        && request.resource.data.editedAt == request.time
        && isText(request.resource.data.text, 1, maxTextLength)
        && areMentions(request.resource.data.mentions);
    }

    match /posts/{postId} {
      allow get, delete: if isMissing();
      allow read: if canReadContent(resource.data, resource.data.authorId);
      allow update: if changesOnly(['text', 'mentions', 'category', 'imageUrls', 'editedAt'])
        && isAuthorEdit(2000)
        && request.resource.data.category in ['general', 'questions', 'events', 'recommendations', 'safety']
        && areOwnImages(request.resource.data.imageUrls, 4, 'posts', postId);
      allow delete: if isOwner(resource.data, resource.data.authorId);
    }

    match /replies/{replyId} {
      function getPost(data) {
        return get(/databases/$(database)/documents/posts/$(data.postId)).data;
      }

      function canReadPost(post) {
        return canReadContent(post, post.authorId);
      }

      function isValidReply(data) {
        return isOwner(data, data.authorId) && isId(replyId) && isId(data.postId)
          && hasExactKeys(['complexId', 'postId', 'authorId', 'text', 'mentions', 'mentionUserIds',
            'hidden', 'isRemoved', 'editedAt', 'createdAt'])
          && getPost(data).complexId == data.complexId && getPost(data).hidden == false
          && isText(data.text, 1, 1000) && areMentions(data.mentions) && data.mentionUserIds == []
          && data.hidden == false && data.isRemoved == false
          && data.editedAt == null && data.createdAt == request.time;
      }

      allow get, delete: if isMissing();
      allow read: if canReadContent(resource.data, resource.data.authorId)
        && canReadPost(getPost(resource.data));
      allow create: if isValidReply(request.resource.data);
      allow update: if changesOnly(['text', 'mentions', 'editedAt']) && isAuthorEdit(1000);
      allow delete: if isOwner(resource.data, resource.data.authorId);
    }

    // Marketplace and Lost & Found

    match /listings/{listingId} {
      function hasValidTerms(data) {
        return data.type in ['sell', 'trade', 'free']
          && (data.type == 'sell'
            ? data.priceMinor is int && data.priceMinor >= 0 && data.priceMinor <= 10000000
            : data.priceMinor == null)
          && (data.type == 'trade' ? isText(data.tradeWish, 1, 120) : data.tradeWish == null);
      }

      function isValidListingEdit(data) {
        return changesOnly(['title', 'description', 'type', 'priceMinor', 'tradeWish', 'condition',
            'photoUrls'])
          && data.isRemoved == false
          && isText(data.title, 3, 80) && isText(data.description, 0, 1000)
          && hasValidTerms(data)
          && data.condition in ['new', 'good', 'fair']
          && areOwnImages(data.photoUrls, 6, 'listings', listingId) && data.photoUrls.size() >= 1;
      }

      // The current status is allowed too, so that a retry succeeds.
      function isValidListingStatus(fromStatus, toStatus) {
        return changesOnly(['status'])
          && (toStatus in [fromStatus, 'open']
            || (fromStatus in ['open', 'reserved'] && toStatus in ['reserved', 'sold', 'withdrawn']));
      }

      allow get: if isMissing();
      allow read: if canReadContent(resource.data, resource.data.sellerId);
      allow update: if isOwner(resource.data, resource.data.sellerId)
        && (isValidListingStatus(resource.data.status, request.resource.data.status)
          || isValidListingEdit(request.resource.data));
    }

    match /lostFoundItems/{itemId} {
      // Rules have no time zones, so "today" is that of the zone furthest ahead, UTC+14.
      function isPastDate(date) {
        return date is string && date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]))
            <= request.time + duration.value(14, 'h');
      }

      function hasValidItemContent(data) {
        return data.isRemoved == false
          && data.kind in ['lost', 'found']
          && isText(data.title, 1, 80) && isText(data.description, 0, 1000)
          && isText(data.locationText, 1, 120)
          && isPastDate(data.date)
          && areOwnImages(data.photoUrls, 3, 'lostFoundItems', itemId);
      }

      function isValidNewItem(data) {
        return isId(itemId)
          && hasExactKeys(['complexId', 'posterId', 'kind', 'title', 'description', 'locationText',
            'date', 'photoUrls', 'status', 'hidden', 'isRemoved', 'createdAt'])
          && hasValidItemContent(data)
          && data.status == 'open' && data.hidden == false
          && data.createdAt == request.time;
      }

      function isValidItemChange(data) {
        return (changesOnly(['status']) && data.status in ['open', 'resolved'])
          || (changesOnly(['kind', 'title', 'description', 'locationText', 'date', 'photoUrls'])
            && hasValidItemContent(data));
      }

      allow get, delete: if isMissing();
      allow read: if canReadContent(resource.data, resource.data.posterId);
      allow create: if isOwner(request.resource.data, request.resource.data.posterId)
        && isValidNewItem(request.resource.data);
      allow update: if isOwner(resource.data, resource.data.posterId)
        && isValidItemChange(request.resource.data);
      allow delete: if isOwner(resource.data, resource.data.posterId);
    }

    // Conversations

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
    }

    function isParticipant(conversation) {
      return isMember(conversation.complexId) && request.auth.uid in conversation.participantIds;
    }

    function canReachOtherParticipant(conversation) {
      let otherId = conversation.participantIds.removeAll([request.auth.uid])[0];
      let membership = get(/databases/$(database)/documents/memberships/$(otherId)).data;
      return membership.status == 'approved' && membership.complexId == conversation.complexId
        && !hasBlocked(otherId, request.auth.uid) && !hasBlocked(request.auth.uid, otherId);
    }

    match /conversations/{conversationId} {
      function isAvailableSubject(data, collectionName, ownerField, statuses) {
        let subject = get(/databases/$(database)/documents/$(collectionName)/$(data.subjectId)).data;
        return subject.complexId == data.complexId && subject.hidden == false
          && subject.status in statuses
          && subject[ownerField] != request.auth.uid
          && data.participantIds == [request.auth.uid, subject[ownerField]];
      }

      function isValidConversation(data) {
        return isMember(data.complexId)
          && hasExactKeys(['complexId', 'participantIds', 'inboxUserIds', 'subjectType', 'subjectId',
            'lastMessageAt', 'createdAt'])
          && isId(data.subjectId)
          && conversationId == data.subjectType + '_' + data.subjectId + '_' + request.auth.uid
          && data.inboxUserIds == [request.auth.uid]
          && data.lastMessageAt == request.time && data.createdAt == request.time
          && ((data.subjectType == 'listing'
              && isAvailableSubject(data, 'listings', 'sellerId', ['open', 'reserved']))
            || (data.subjectType == 'lostfound'
              && isAvailableSubject(data, 'lostFoundItems', 'posterId', ['open'])))
          && canReachOtherParticipant(data);
      }

      // Ids are predictable, so only the initiator may learn that one does not exist.
      allow get: if isMissing() && conversationId.matches('.*_' + request.auth.uid);
      allow get: if isParticipant(resource.data);
      allow list: if isMember(resource.data.complexId)
        && request.auth.uid in resource.data.inboxUserIds;
      allow create: if isValidConversation(request.resource.data);
    }

    match /messages/{messageId} {
      function isValidMessage(data) {
        let conversation = getConversation(data.conversationId);
        return isId(messageId)
          && hasExactKeys(['complexId', 'conversationId', 'senderId', 'text', 'createdAt'])
          && isUser(data.senderId) && isText(data.text, 1, 1000)
          && data.createdAt == request.time
          && data.complexId == conversation.complexId && isParticipant(conversation)
          && canReachOtherParticipant(conversation);
      }

      allow get: if isMissing();
      allow read: if isParticipant(getConversation(resource.data.conversationId));
      allow create: if isId(request.resource.data.conversationId)
        && isValidMessage(request.resource.data);
    }

    match /conversationReads/{readId} {
      function isValidRead(data) {
        return isOwner(data, data.userId)
          && hasExactKeys(['complexId', 'conversationId', 'userId', 'readUntil'])
          && readId == data.conversationId + '_' + data.userId
          && isParticipant(getConversation(data.conversationId))
          && data.readUntil is timestamp;
      }

      allow read: if isOwner(resource.data, resource.data.userId);
      allow create, update: if isValidRead(request.resource.data);
    }

    // Maintenance

    function getMaintenanceRequest(requestId) {
      return get(/databases/$(database)/documents/maintenanceRequests/$(requestId)).data;
    }

    function canReadRequest(data) {
      return isOwner(data, data.residentId) || isManager(data.complexId);
    }

    match /maintenanceRequests/{requestId} {
      function hasValidLocation(data) {
        let area = get(/databases/$(database)/documents/areas/$(data.areaId)).data;
        return area.complexId == data.complexId && area.active
          && data.residentTowerId == getMembership().towerId && data.unit == getMembership().unit
          && data.towerId == (area.towerId == null ? data.residentTowerId : area.towerId);
      }

      function isValidRequest(data) {
        return isOwner(data, data.residentId) && isId(requestId)
          && hasExactKeys(['complexId', 'residentId', 'residentTowerId', 'unit', 'areaId', 'towerId',
            'title', 'description', 'priority', 'photoUrls', 'status', 'createdAt', 'updatedAt'])
          && isId(data.areaId) && hasValidLocation(data)
          && isText(data.title, 1, 80) && isText(data.description, 10, 2000)
          && data.priority in ['low', 'normal', 'high']
          && areOwnImages(data.photoUrls, 4, 'maintenanceRequests', requestId)
          && data.status == 'submitted'
          && data.createdAt == request.time && data.updatedAt == request.time;
      }

      allow get: if isMissing();
      allow read: if canReadRequest(resource.data);
      allow create: if isValidRequest(request.resource.data);
    }

    match /requestEvents/{eventId} {
      // The id of a status event contains "_", so a comment cannot take it first.
      function isValidComment(data, parent) {
        return eventId.matches('[A-Za-z0-9]{1,128}')
          && canReadRequest(parent) && data.complexId == parent.complexId
          && hasExactKeys(['complexId', 'requestId', 'actorId', 'kind', 'fromStatus', 'toStatus',
            'text', 'isStillBroken', 'createdAt'])
          && isUser(data.actorId)
          && data.kind == 'comment' && data.fromStatus == null && data.toStatus == null
          && isText(data.text, 1, 1000)
          && (data.isStillBroken == false
            || (data.isStillBroken == true && isUser(parent.residentId) && parent.status == 'resolved'))
          && data.createdAt == request.time;
      }

      allow get: if isMissing();
      allow read: if canReadRequest(getMaintenanceRequest(resource.data.requestId));
      allow create: if isId(request.resource.data.requestId)
        && isValidComment(request.resource.data, getMaintenanceRequest(request.resource.data.requestId));
    }

    match /requestNotes/{noteId} {
      function isValidNote(data) {
        return isManager(data.complexId) && isId(noteId)
          && hasExactKeys(['complexId', 'requestId', 'authorId', 'text', 'createdAt'])
          && isId(data.requestId) && isInComplex('maintenanceRequests', data.requestId, data.complexId)
          && isUser(data.authorId)
          && isText(data.text, 1, 1000)
          && data.createdAt == request.time;
      }

      allow get: if isMissing();
      allow read: if isManager(resource.data.complexId);
      allow create: if isValidNote(request.resource.data);
    }

    match /knownIssues/{knownIssueId} {
      allow get: if isMissing();
      allow read: if isMember(resource.data.complexId);
    }

    match /issueFollows/{followId} {
      function isValidFollow(data) {
        return isOwner(data, data.userId)
          && hasExactKeys(['complexId', 'knownIssueId', 'userId', 'createdAt'])
          && followId == data.knownIssueId + '_' + data.userId
          && isInComplex('knownIssues', data.knownIssueId, data.complexId)
          && data.createdAt == request.time;
      }

      allow read: if isOwner(resource.data, resource.data.userId);
      allow create: if isValidFollow(request.resource.data);
      // Decided by the id, so that a repeated delete succeeds and reveals no neighbor's follow.
      allow delete: if isApproved() && followId.matches('.+_' + request.auth.uid);
    }

    match /requestSummaries/{summaryId} {
      allow read: if isManager(resource.data.complexId);
    }

    match /requestBacklogs/{complexId} {
      allow get: if isManager(complexId);
    }

    // Reports and blocks

    match /reports/{reportId} {
      allow read: if isManager(resource.data.complexId);
    }

    match /blocks/{blockId} {
      // Decided by the id alone, so that a denial does not tell a neighbor whether they are blocked.
      function isOwnBlockId() {
        return isApproved() && isUser(blockId.split('_')[0]);
      }

      function isValidBlock(data) {
        return isOwner(data, data.blockerId)
          && hasExactKeys(['complexId', 'blockerId', 'blockedId', 'createdAt'])
          && isId(data.blockedId) && data.blockedId != data.blockerId
          && blockId == data.blockerId + '_' + data.blockedId
          && data.createdAt == request.time;
      }

      allow get, delete: if isOwnBlockId();
      allow list: if isOwner(resource.data, resource.data.blockerId);
      allow create: if isValidBlock(request.resource.data);
    }

    // Roster

    match /roster/{entryId} {
      allow read: if isManager(resource.data.complexId);
    }
  }
}
