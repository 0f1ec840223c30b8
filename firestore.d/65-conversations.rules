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
