rules_version = '2';

// Whatever no rule allows is denied. Cloud Functions bypass these rules and write every document
// that belongs to the organisation. A client writes only its own profile and its own site notes.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function getIdPattern() {
      return '[A-Za-z0-9][A-Za-z0-9_-]{0,127}';
    }

    // Rules have no loops. Only a list of strings survives the join and split unchanged.
    function isIdList(value, maxSize) {
      return value is list && value.size() <= maxSize && (value.size() == 0 || (
        value.join('/').split('/') == value
        && (value.join('/') + '/').matches('(' + getIdPattern() + '/)+')
      ));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /memberships/{userId} {
      allow get: if isUser(userId);
    }

    match /orgs/{orgId} {
      function hasOrganisationClaim() {
        return request.auth != null && request.auth.token.get('orgId', null) == orgId;
      }

      // Claims are up to an hour old, so membership, role and groups come from this document.
      function getMemberPath() {
        return /databases/$(database)/documents/orgs/$(orgId)/users/$(request.auth.uid);
      }

      function getMember() {
        return get(getMemberPath()).data;
      }

      function isMember() {
        return hasOrganisationClaim() && exists(getMemberPath());
      }

      function isAdmin() {
        return isMember() && getMember().role == 'admin';
      }

      // The same rule as canOperateSite in functions/domain/permissions.js.
      function canOperateSite(siteId) {
        let sitePath = /databases/$(database)/documents/orgs/$(orgId)/sites/$(siteId);
        let member = getMember();
        return exists(sitePath) && (member.role == 'admin' || (
          member.role == 'operator'
          && (member.groupIds.size() == 0 || get(sitePath).data.groupId in member.groupIds)
        ));
      }

      allow get: if isMember();

      match /{collectionName}/{documentId} {
        allow read: if collectionName in [
          'alarms', 'assets', 'commands', 'deletedSites', 'energyIntervals', 'fuelEvents', 'groups',
          'readings', 'siteNotes', 'sites', 'trends'
        ] && isMember();

        allow read: if collectionName in [
          'auditEntries', 'invitations', 'unmatchedMessages', 'users'
        ] && isAdmin();
      }

      match /users/{userId} {
        // Needs no membership, so that a removed user's listener sees the deletion.
        allow get: if hasOrganisationClaim() && isUser(userId);

        allow update: if hasOrganisationClaim() && isUser(userId)
          && changesOnly(['displayName', 'pinnedSiteIds'])
          && isText(request.resource.data.displayName, 60)
          && isIdList(request.resource.data.pinnedSiteIds, 100);
      }

      match /siteNotes/{noteId} {
        function canWriteNote(note) {
          return isMember() && isUser(note.authorId) && canOperateSite(note.siteId);
        }

        function isValidRevision(note) {
          return isText(note.text, 1000) && note.updatedAt == request.time;
        }

        function isValidNewNote(note) {
          return note.keys().hasOnly(
              ['siteId', 'authorId', 'authorName', 'text', 'createdAt', 'updatedAt']
            )
            && note.siteId.matches(getIdPattern())
            && note.authorName == getMember().displayName
            && note.createdAt == request.time
            && isValidRevision(note);
        }

        allow create: if canWriteNote(request.resource.data)
          && isValidNewNote(request.resource.data);

        allow update: if canWriteNote(resource.data)
          && changesOnly(['text', 'updatedAt'])
          && isValidRevision(request.resource.data);

        allow delete: if canWriteNote(resource.data);
      }
    }
  }
}
