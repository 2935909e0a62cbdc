rules_version = '2';

// Images are written and served only by Cloud Functions.
service firebase.storage {
  match /b/{bucket}/o {
    match /{allPaths=**} {
      allow read, write: if false;
    }
  }
}
