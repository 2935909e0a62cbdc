rules_version = '2';

// A client writes only its own preferences. Every other write goes through a callable, and a
// collection with no match below is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for an hour, so each role needs the claim and the live document.
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function hasAccount(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    function isActiveMember() {
      return request.auth != null
        && request.auth.token.get('memberStatus', null) == 'active'
        && getUser().memberStatus == 'active';
    }

    function isReviewer() {
      return request.auth != null
        && request.auth.token.get('role', null) == 'reviewer'
        && getUser().role == 'reviewer';
    }

    function isVenueStaff(venueId) {
      return request.auth != null
        && venueId in request.auth.token.get('venueIds', [])
        && venueId in getUser().venueIds;
    }

    function isValidPreferences(data) {
      return data.keys().hasOnly(['favouriteVenueIds'])
        && data.favouriteVenueIds is list
        && data.favouriteVenueIds.size() <= 200
        && data.favouriteVenueIds.join(',').matches('[A-Za-z0-9_,-]*')
        && data.favouriteVenueIds.join(',').size() <= 13000;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /preferences/{userId} {
      allow get: if hasAccount(userId);
      allow create, update: if hasAccount(userId) && isValidPreferences(request.resource.data);
    }

    match /applications/{applicationId} {
      allow read: if hasAccount(resource.data.userId) || isReviewer();
    }

    match /members/{userId} {
      allow get: if hasAccount(userId);
      allow read: if isReviewer();
    }

    // Here and in eventAttendances, `read` also lets the owner query for her own document id.
    match /profileChanges/{userId} {
      allow read: if hasAccount(userId) || isReviewer();
    }

    match /venues/{venueId} {
      allow read: if isVenueStaff(venueId) || isReviewer();

      match /offers/{offerId} {
        allow read: if isVenueStaff(venueId) || isReviewer();
      }

      match /staff/{userId} {
        allow read: if isVenueStaff(venueId) || isReviewer();
      }

      match /refusedRedemptions/{clientId} {
        allow read: if isVenueStaff(venueId);
      }

      match /dailyTotals/{date} {
        allow read: if isVenueStaff(venueId);
      }
    }

    match /catalogVenues/{venueId} {
      allow read: if isActiveMember();
    }

    match /redemptions/{clientId} {
      allow read: if (isUser(resource.data.memberUserId) && isActiveMember())
        || isVenueStaff(resource.data.venueId);
    }

    match /events/{eventId} {
      allow read: if isActiveMember() || isVenueStaff(resource.data.venueId) || isReviewer();

      match /rsvps/{userId} {
        allow read: if isActiveMember()
          || isVenueStaff(get(/databases/$(database)/documents/events/$(eventId)).data.venueId);
      }
    }

    // One document a member: the events that she attends or waits for.
    match /eventAttendances/{userId} {
      allow read: if isUser(userId) && isActiveMember();
    }

    match /friendships/{friendshipId} {
      allow read: if isActiveMember() && request.auth.uid in resource.data.memberUserIds;
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.blockerUserId) && isActiveMember();
    }

    match /partnerRequests/{requestId} {
      allow read: if hasAccount(resource.data.userId) || isReviewer();
    }

    match /memberReports/{reportId} {
      allow read: if isReviewer();
    }

    match /deletionRequests/{requestId} {
      allow read: if isReviewer();
    }

    match /auditEntries/{entryId} {
      allow read: if isReviewer();
    }
  }
}
