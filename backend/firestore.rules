rules_version = '2';

// Whatever is not allowed here is denied. The functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{userId} {
      // Rules would otherwise accept a revoked ID token for up to an hour.
      function isRevoked() {
        let account = /databases/$(database)/documents/accounts/$(userId);
        return exists(account)
          && request.auth.token.auth_time * 1000 < get(account).data.get('signInsValidFrom', 0);
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == userId && !isRevoked();
      }

      function changesOnlyProfile(before) {
        let after = request.resource.data;
        return after.diff(before).affectedKeys().hasOnly(['email'])
          && after.email is string
          && after.email.size() <= 254;
      }

      allow get: if isOwner();
      allow create: if isOwner() && changesOnlyProfile({});
      allow update: if isOwner() && changesOnlyProfile(resource.data);

      match /backups/{document=**} {
        allow read: if isOwner();
      }

      match /files/{document=**} {
        allow read: if isOwner();
      }
    }
  }
}
