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
