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
