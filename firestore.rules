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

    // AREAS
  }
}
