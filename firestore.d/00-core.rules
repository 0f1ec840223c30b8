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
