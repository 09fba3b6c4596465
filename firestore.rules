rules_version = '2';

// Whatever is not allowed here is refused. The server is not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function pathTo(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Deleting an account removes its standing at once, while its token lives on.
    function isMember() {
      return request.auth != null && exists(pathTo('standings', request.auth.uid));
    }

    function isOwner(uid) {
      return isUser(uid) && isMember();
    }

    function standing() {
      return get(pathTo('standings', request.auth.uid)).data;
    }

    function isModerator() {
      return isMember() && standing().isModerator == true;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, most) {
      return value is string && value.size() > 0 && value.size() <= most;
    }

    function isOptionalText(value, most) {
      return value == null || isText(value, most);
    }

    function isCurrency(value) {
      return value is string && value.matches('[A-Z]{3}');
    }

    function isOwnPhoto(value, folder) {
      return value is string
        && value.matches(folder + '/[^/]+/[A-Za-z0-9]{1,64}[.]jpg')
        && value.split('/')[1] == request.auth.uid;
    }

    // Catalogue

    match /catalogue/directory {
      allow get;
    }

    match /brands/{brandId} {
      allow get;
    }

    match /references/{referenceId} {
      allow get;
    }

    match /rates/{ratesId} {
      allow get;
    }

    // Accounts

    match /profiles/{uid} {
      allow get;
      allow update: if isOwner(uid)
        && changesOnly(['avatarPath'])
        && (request.resource.data.avatarPath == null
          || (isOwnPhoto(request.resource.data.avatarPath, 'avatars') && !standing().isBanned));
    }

    match /standings/{uid} {
      allow get: if isUser(uid);
    }

    match /members/{uid} {
      allow get: if isUser(uid);
      allow update: if isOwner(uid)
        && hasExactly(request.resource.data, ['currency', 'pushLikes', 'emailAlerts'])
        && isCurrency(request.resource.data.currency)
        && request.resource.data.pushLikes is bool
        && request.resource.data.emailAlerts is bool;
    }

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

    // Prices

    match /priceBoards/{boardId} {
      allow read;
    }

    match /prices/{referenceId}/decades/{decade} {
      allow read;
    }

    function isAmount(value) {
      return value is number && value > 0 && value <= 1000000000000;
    }

    function isDay(value) {
      return value is int && value >= 0 && value < 100000;
    }

    function isTarget(target) {
      return target is map
        && hasExactly(target, ['amount', 'currency', 'direction', 'afterDay'])
        && isAmount(target.amount)
        && isCurrency(target.currency)
        && target.direction in ['below', 'above']
        && isDay(target.afterDay);
    }

    match /members/{uid}/watchlist/{referenceId} {
      function hasSoundTarget() {
        return request.resource.data.target == null || isTarget(request.resource.data.target);
      }

      // Undo writes the old time and baseline back, so neither is pinned to the present.
      function isItem(item) {
        return hasExactly(item, ['referenceId', 'addedAt', 'medianAtAddUsd', 'baselineDay', 'target'])
          && item.referenceId == referenceId
          && item.addedAt is timestamp
          && ((item.medianAtAddUsd == null && item.baselineDay == null)
            || (isAmount(item.medianAtAddUsd) && isDay(item.baselineDay)));
      }

      allow read, delete: if isUser(uid);
      allow create: if isOwner(uid)
        && isItem(request.resource.data)
        && hasSoundTarget()
        && exists(pathTo('references', referenceId));
      allow update: if isOwner(uid) && changesOnly(['target']) && hasSoundTarget();
    }

    match /members/{uid}/alerts/{alertId} {
      allow read: if isUser(uid);
    }

    match /members/{uid}/alertMarks/seen {
      allow get: if isUser(uid);
      allow create, update: if isOwner(uid)
        && hasExactly(request.resource.data, ['seenUntil'])
        && request.resource.data.seenUntil is timestamp;
    }

    // Dealers

    match /dealerDirectory/{format} {
      allow get;
    }

    match /dealerParts/{partId} {
      allow get;
    }

    match /members/{uid}/favouriteDealers/{dealerId} {
      allow read, delete: if isUser(uid);
      allow create, update: if isOwner(uid)
        && dealerId.matches('[0-9a-f]{12}')
        && hasExactly(request.resource.data, ['savedAt'])
        && request.resource.data.savedAt == request.time;
    }

    // Market and AI Finder. The listing caches and call counts are the server's alone.

    match /members/{uid}/finderQueries/{queryId} {
      allow read: if isUser(uid);
    }

    match /members/{uid}/finderQuota/{day} {
      allow get: if isUser(uid);
    }

    // Wrist posts

    function isCoarseDegrees(value, most) {
      return value is number
        && math.abs(value) <= most
        && math.abs(value * 100.0 - math.round(value * 100.0)) < 0.000001;
    }

    function hasPlaceOrNone(post) {
      return (post.placeName == null && post.lat == null && post.lng == null)
        || (isText(post.placeName, 160) && isCoarseDegrees(post.lat, 90) && isCoarseDegrees(post.lng, 180));
    }

    // The server counts each reserved photo against the daily limit.
    function isReservedPhoto(path, photoId) {
      return get(pathTo('photos', photoId)).data.path == path;
    }

    function isNewPost(post, postId) {
      return hasExactly(post, ['userId', 'brandId', 'model', 'photoPath', 'caption',
          'placeName', 'lat', 'lng', 'likeCount', 'status', 'createdAt'])
        && post.likeCount == 0
        && post.status == 'visible'
        && post.createdAt == request.time
        && isText(post.model, 60)
        && isOptionalText(post.caption, 280)
        && hasPlaceOrNone(post)
        && isOwnPhoto(post.photoPath, 'posts')
        && isReservedPhoto(post.photoPath, postId)
        && isText(post.brandId, 128)
        && exists(pathTo('brands', post.brandId));
    }

    match /posts/{postId} {
      allow get: if resource == null;
      allow read: if resource.data.status == 'visible'
        || (resource.data.status == 'hidden' && (isUser(resource.data.userId) || isModerator()));
      allow create: if isOwner(request.resource.data.userId)
        && !standing().isBanned
        && isNewPost(request.resource.data, postId);
    }

    match /likes/{likeId} {
      allow read: if isUser(resource.data.userId);
    }

    match /members/{uid}/blocks/{blockedId} {
      allow read: if isUser(uid);
      allow delete: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && blockedId != uid
        && hasExactly(request.resource.data, ['userId', 'createdAt'])
        && request.resource.data.userId == blockedId
        && request.resource.data.createdAt == request.time
        && exists(pathTo('standings', blockedId));
    }

    // Moderation

    match /reportCases/{postId} {
      allow read: if isModerator();
    }

    match /standings/{uid} {
      allow list: if resource.data.isBanned == true && isModerator();
    }
  }
}
