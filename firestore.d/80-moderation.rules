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
