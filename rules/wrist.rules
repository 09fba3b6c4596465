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
