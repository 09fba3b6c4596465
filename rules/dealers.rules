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
