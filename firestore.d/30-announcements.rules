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
