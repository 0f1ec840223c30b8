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
