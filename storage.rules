rules_version = '2';

// Photos are served by the `getPhoto` function, which authorizes each request. No client reaches the bucket.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
