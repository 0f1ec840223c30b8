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
