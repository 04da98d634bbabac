rules_version = '2';

// A path without a rule is closed to every client. The functions use the Admin SDK, to which
// these rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for up to an hour after its account is deleted.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && !exists(/databases/$(database)/documents/accountDeletions/$(uid));
    }

    // Mirrors profileSchema in src/domain/preferences.ts.
    function isValidProfile(profile) {
      return profile.keys().hasOnly([
          'language', 'defaultCountry', 'lengthUnit', 'areaUnit', 'coordDisplay', 'updatedAt'
        ])
        && profile.language in [
          'bg', 'ca', 'cs', 'cy', 'da', 'de', 'el', 'en', 'es', 'et', 'fi', 'fr', 'ga', 'hr', 'hu',
          'it', 'lt', 'lv', 'mt', 'nb', 'nl', 'pl', 'pt', 'ro', 'sk', 'sl', 'sr', 'sv', 'tr', 'uk'
        ]
        && profile.defaultCountry in [
          'BE', 'CH', 'CZ', 'DE', 'EE', 'ES', 'FI', 'FR', 'GB', 'HR', 'IE',
          'IT', 'LT', 'LU', 'LV', 'NL', 'NO', 'PL', 'PT', 'RO', 'SI', 'SK'
        ]
        && profile.lengthUnit in ['m', 'ft']
        && profile.areaUnit in ['m2', 'ha', 'ac']
        && profile.coordDisplay in ['wgs84', 'national']
        && profile.updatedAt is int
        && profile.updatedAt >= 0;
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isOwner(uid) && isValidProfile(request.resource.data);
      allow update: if isOwner(uid)
        && isValidProfile(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;

      // The owner writes records and messages through the functions, which enforce the limits.
      match /records/{recordId} {
        allow read: if isOwner(uid);
      }

      match /messages/{messageId} {
        allow read: if isOwner(uid);
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
