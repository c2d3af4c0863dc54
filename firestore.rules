rules_version = '2';

// Clients read and write only what a rule below allows. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /driverBalances/{uid} {
      allow get: if isUser(uid);
    }

    match /driverLedger/{entryId} {
      allow read: if isUser(resource.data.driverId);
    }

    match /driverProfiles/{uid} {
      allow get: if isUser(uid);
    }

    match /fareRules/{vehicleType} {
      allow read: if request.auth != null;
    }

    match /users/{uid} {
      allow get: if isUser(uid);
    }

    match /wallets/{uid} {
      allow get: if isUser(uid);
    }

    match /walletTxns/{txnId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
