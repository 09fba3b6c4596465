    // Market and AI Finder. The listing caches and call counts are the server's alone.

    match /members/{uid}/finderQueries/{queryId} {
      allow read: if isUser(uid);
    }

    match /members/{uid}/finderQuota/{day} {
      allow get: if isUser(uid);
    }
