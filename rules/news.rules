    // News

    match /newsItems/{itemId} {
      allow read;
    }

    match /newsStatus/sources {
      allow get;
    }

    function isWebAddress(value) {
      return isText(value, 2000) && value.matches('https?://.+');
    }

    // Rules cannot loop, but only a list of strings survives being joined and split.
    function isTagList(value) {
      return value is list && value.size() <= 20 && value.join('').size() <= 2560
        && (value == [] || value.join(' ').split(' ') == value);
    }

    function isSavedNews(data) {
      return hasExactly(data, [
          'sourceId', 'sourceName', 'type', 'title', 'summary', 'url', 'thumbnailUrl', 'videoId',
          'isShort', 'publishedAt', 'isUndated', 'brandIds', 'referenceIds', 'storyId', 'savedAt'
        ])
        && isText(data.sourceId, 128)
        && isText(data.sourceName, 100)
        && data.type in ['article', 'forum', 'video']
        && isText(data.title, 300)
        && isOptionalText(data.summary, 400)
        && isWebAddress(data.url)
        && (data.thumbnailUrl == null || isWebAddress(data.thumbnailUrl))
        && (data.videoId == null || data.videoId.matches('[A-Za-z0-9_-]{11}'))
        && data.isShort is bool
        && data.publishedAt is timestamp
        && data.isUndated is bool
        && isTagList(data.brandIds)
        && isTagList(data.referenceIds)
        && isText(data.storyId, 128)
        && data.savedAt is timestamp;
    }

    // The item need not exist: Undo brings back a save that has outlived it.
    match /members/{uid}/savedNews/{itemId} {
      allow read: if isUser(uid);
      allow create, update: if isOwner(uid) && isText(itemId, 128) && isSavedNews(request.resource.data);
      allow delete: if isOwner(uid);
    }
