rules_version = '2';

// The backend uses the Admin SDK, which these rules do not bind. Whatever is not matched here is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    // Premium is written by the server alone, so not even its owner may write this.
    match /entitlements/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
