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
