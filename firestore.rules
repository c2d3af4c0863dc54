rules_version = '2';

// Clients read and write only what a rule below allows. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isTextOfLength(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function isExistingUser(uid) {
      return isUser(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }

    function getRide(data) {
      return get(/databases/$(database)/documents/rides/$(data.rideId)).data;
    }

    function isParty(data) {
      return isUser(data.riderId) || isUser(data.driverId);
    }

    function isOwnValidPlace(place, extraKeys) {
      return place.keys().hasOnly(['userId', 'label', 'localityLabel', 'lat', 'lng'].concat(extraKeys))
        && isTextOfLength(place.label, 1, 200)
        && isTextOfLength(place.get('localityLabel', ''), 0, 200)
        && isNumberInRange(place.lat, -90, 90)
        && isNumberInRange(place.lng, -180, 180)
        && isExistingUser(place.userId);
    }

    match /driverBalances/{uid} {
      allow get: if isUser(uid);
    }

    match /driverLedger/{entryId} {
      allow read: if isUser(resource.data.driverId);
    }

    // The id is random, and a rider learns it only from a ride with that driver.
    match /driverPhotos/{photoId} {
      allow get: if request.auth != null;
    }

    match /driverProfiles/{uid} {
      allow get: if isUser(uid);
      // The app also sends its device id as activeDeviceId, so a write from a replaced phone changes a fifth key.
      allow update: if isUser(uid)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['lastLat', 'lastLng', 'geoCell', 'lastSeenAt'])
        && isNumberInRange(request.resource.data.lastLat, -90, 90)
        && isNumberInRange(request.resource.data.lastLng, -180, 180)
        && request.resource.data.geoCell is string
        && request.resource.data.geoCell.size() <= 32
        && request.resource.data.lastSeenAt == request.time;
    }

    match /emergencyContacts/{contactId} {
      function isValidContact(contact) {
        return contact.keys().hasOnly(['userId', 'slot', 'name', 'phone'])
          && contact.slot is int && contact.slot in [1, 2, 3]
          && contactId == contact.userId + '_' + string(contact.slot)
          && isTextOfLength(contact.name, 1, 80)
          && contact.phone.matches('[+]91[6-9][0-9]{9}');
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if isValidContact(request.resource.data)
        && isExistingUser(request.resource.data.userId);
      allow delete: if isExistingUser(resource.data.userId);
    }

    match /fareRules/{vehicleType} {
      allow read: if request.auth != null;
    }

    match /messages/{messageId} {
      function isChatOpen(ride) {
        return ride.status in ['accepted', 'arrived', 'started']
          || (ride.driverId != null && request.time < ride.endedAt + duration.value(1, 'h'));
      }

      function isValidMessage(message) {
        return message.keys().hasOnly(['rideId', 'senderId', 'text', 'quickReplyKey', 'sentAt'])
          && message.rideId is string
          && message.text is string && message.text.trim().size() > 0 && message.text.size() <= 500
          && message.get('quickReplyKey', '').matches('[A-Za-z]{0,40}')
          && message.sentAt > request.time - duration.value(1, 'm')
          && message.sentAt < request.time + duration.value(5, 's');
      }

      allow read: if isParty(getRide(resource.data));
      allow create: if isUser(request.resource.data.senderId)
        && isValidMessage(request.resource.data)
        && isParty(getRide(request.resource.data))
        && isChatOpen(getRide(request.resource.data));
    }

    match /notifications/{notificationId} {
      function isValidUpdate(notification, changedKeys) {
        return changedKeys.hasOnly(['read', 'acknowledgedAt'])
          && notification.read is bool
          && (!('acknowledgedAt' in changedKeys) || notification.acknowledgedAt == request.time);
      }

      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && isValidUpdate(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());
    }

    match /offers/{offerId} {
      allow read: if isUser(resource.data.driverId);
    }

    match /pings/{pingId} {
      function isValidPing(ping) {
        return ping.keys()
            .hasOnly(['rideId', 'driverId', 'riderId', 'lat', 'lng', 'heading', 'accuracyM', 'at', 'purgeAt'])
          && isNumberInRange(ping.lat, -90, 90)
          && isNumberInRange(ping.lng, -180, 180)
          && isNumberInRange(ping.heading, 0, 360)
          && (ping.accuracyM == null || isNumberInRange(ping.accuracyM, 0, 10000000))
          // `at` is the capture time, so a ping that was queued offline arrives late.
          && ping.at >= request.time - duration.value(1, 'd')
          && ping.at <= request.time + duration.value(5, 'm')
          && (!('purgeAt' in ping) || ping.purgeAt == ping.at + duration.value(30, 'd'));
      }

      function matchesActiveRide(ping) {
        let ride = getRide(ping);
        return ride.driverId == ping.driverId
          && ride.riderId == ping.riderId
          && ride.status in ['accepted', 'arrived', 'started'];
      }

      // A ping names both parties, so only a query by rideId alone needs a billed lookup of the ride.
      allow read: if isParty(resource.data) || isParty(getRide(resource.data));
      allow create: if isUser(request.resource.data.driverId)
        && isValidPing(request.resource.data)
        && matchesActiveRide(request.resource.data);
      // A batch whose response was lost is sent again, unchanged.
      allow update: if isUser(resource.data.driverId) && request.resource.data == resource.data;
    }

    match /recentPlaces/{placeId} {
      allow read: if isUser(resource.data.userId);
      allow create, update: if (resource == null || isUser(resource.data.userId))
        && request.resource.data.usedAt is timestamp
        && isOwnValidPlace(request.resource.data, ['usedAt']);
      allow delete: if isExistingUser(resource.data.userId);
    }

    match /rideOtps/{rideId} {
      allow get: if isUser(resource.data.riderId);
    }

    match /rides/{rideId} {
      function isVisibleToDriver(ride) {
        return ride.endedAt == null || request.time < ride.endedAt + duration.value(1, 'h');
      }

      allow read: if isUser(resource.data.riderId);
      allow get: if isUser(resource.data.driverId) && isVisibleToDriver(resource.data);
      allow list: if isUser(resource.data.driverId) && resource.data.status in ['accepted', 'arrived', 'started'];
    }

    match /savedPlaces/{placeId} {
      function hasValidSlot(place) {
        return placeId == place.userId + '_' + place.slot
          && (place.slot in ['home', 'work']
            ? place.name == null
            : place.slot.matches('other[1-8]') && isTextOfLength(place.name, 1, 30));
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if hasValidSlot(request.resource.data)
        && isOwnValidPlace(request.resource.data, ['slot', 'name']);
      allow delete: if isExistingUser(resource.data.userId);
    }

    match /shareLinks/{rideId} {
      allow read: if isUser(resource.data.userId);
    }

    match /sosAlerts/{alertId} {
      function isOperator() {
        return request.auth != null
          && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.isOperator == true;
      }

      allow read: if isUser(resource.data.userId) || isOperator();
    }

    match /supportTickets/{ticketId} {
      allow read: if isUser(resource.data.userId);
    }

    match /users/{uid} {
      function isValidEdit(user, changedKeys) {
        return changedKeys.hasOnly(['name', 'email', 'language'])
          && user.name is string && user.name.trim().size() > 0 && user.name.size() <= 80
          && (user.email == null || (user.email.matches('[^@ ]+@[^@ ]+') && user.email.size() <= 254))
          && user.language in ['en', 'hi', 'kn'];
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && isValidEdit(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());
    }

    match /wallets/{uid} {
      allow get: if isUser(uid);
    }

    match /walletTxns/{txnId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
