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
