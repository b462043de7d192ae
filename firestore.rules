rules_version = '2';

// Only Cloud Functions write, through the Admin SDK, which bypasses these rules.
// Every request that no rule allows is denied, including all access to purchases/ and tombstones/.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow read: if isOwner(uid);

      match /sessions/{sessionId} {
        allow read: if isOwner(uid);
      }

      match /reports/{reportId} {
        allow read: if isOwner(uid);
      }
    }
  }
}
