    // Roster

    match /roster/{entryId} {
      allow read: if isManager(resource.data.complexId);
    }
