rules_version = '2';

// Everything that is not allowed below is denied. Clients write only their own messages, read markers, menu items and
// the `isRead` flag of their notifications; every other write goes through Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a suspension, a deletion request or a revoked role, so the user document decides too.
    function isActive() {
      return request.auth != null && getData('users', request.auth.uid).status == 'active';
    }

    function hasRole(role) {
      return isActive() && request.auth.token.role == role && getData('users', request.auth.uid).role == role;
    }

    function isOwner(userId) {
      return isCaller(userId) && isActive();
    }

    // For ids of the form `{parentId}_{userId}`, which the owner reads before the document exists.
    function isOwnerById(documentId) {
      return isOwner(documentId.split('_')[1]);
    }

    function isParticipant(data) {
      return isActive() && request.auth.uid in data.memberIds;
    }

    function isVenueOwner(venueId) {
      return hasRole('venue') && getData('users', request.auth.uid).venueId == venueId;
    }

    function hasExactFields(fieldNames) {
      return request.resource.data.keys().hasAll(fieldNames) && request.resource.data.keys().hasOnly(fieldNames);
    }

    function changesOnlyFields(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Readable in every status, so that the app can show why an account is blocked.
    match /users/{userId} {
      allow get: if isCaller(userId);
    }

    match /config/weeklyLimits {
      allow get: if isActive();
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId);
    }

    match /plans/{userId} {
      allow get: if isOwner(userId);
    }

    match /usage/{userId} {
      allow get: if isOwner(userId);
    }

    match /preferenceMemories/{userId} {
      allow get: if isOwner(userId);
    }

    match /profileSummaries/{userId} {
      function hasSummaryAccess() {
        let viewerId = request.auth.uid;
        let pairId = viewerId < userId ? viewerId + '_' + userId : userId + '_' + viewerId;
        return request.time.toMillis() < getData('pairs', pairId).summaryAccessExpiresAt.get(viewerId, 0);
      }

      allow get: if isOwner(userId) || (hasRole('member') && hasSummaryAccess());
    }

    match /photos/{photoId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /visualRefs/{visualRefId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /companionMessages/{messageId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /openers/{openerSetId} {
      allow get: if isOwnerById(openerSetId);
    }

    match /feedback/{feedbackId} {
      allow get: if isOwnerById(feedbackId);
      allow list: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /matches/{matchId} {
      allow read: if isOwner(resource.data.deliveredTo);
    }

    match /dateRequests/{requestId} {
      allow read: if isParticipant(resource.data);
    }

    match /dates/{dateId} {
      allow read: if isParticipant(resource.data) || isVenueOwner(resource.data.venueId);
    }

    match /slots/{slotId} {
      allow read: if isVenueOwner(resource.data.venueId);
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.userId)
        || (isVenueOwner(resource.data.venueId) && resource.data.status in ['paid', 'served', 'refunded']);
    }

    match /conversations/{conversationId} {
      allow read: if isParticipant(resource.data);
    }

    match /messages/{messageId} {
      function isValidNewMessage(message) {
        let conversation = getData('conversations', message.conversationId);
        return hasExactFields(['id', 'conversationId', 'senderId', 'body', 'sentAt', 'unsent'])
          && message.id == messageId
          && messageId.matches('[A-Za-z0-9-]{1,64}')
          && isText(message.body, 1, 2000)
          && message.sentAt == request.time
          && message.unsent == false
          && isParticipant(conversation)
          && conversation.open;
      }

      allow read: if isParticipant(getData('conversations', resource.data.conversationId));
      allow create: if isOwner(request.resource.data.senderId) && isValidNewMessage(request.resource.data);
      allow update: if isOwner(resource.data.senderId)
        && changesOnlyFields(['body', 'unsent'])
        && request.resource.data.body == ''
        && request.resource.data.unsent == true;
    }

    match /readMarkers/{markerId} {
      function isValidMarker(marker) {
        return marker.keys().hasOnly(['userId', 'conversationId', 'readAt', 'isUnread'])
          && marker.get('isUnread', false) == false
          && markerId == marker.conversationId + '_' + marker.userId
          && marker.readAt is number
          && isParticipant(getData('conversations', marker.conversationId));
      }

      allow get: if isOwnerById(markerId);
      allow list: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId) && isValidMarker(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changesOnlyFields(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /venues/{venueId} {
      allow read: if (isActive() && resource.data.isListed == true) || isOwner(resource.data.ownerId);
    }

    match /menuItems/{menuItemId} {
      function isValidMenuItem(item) {
        return hasExactFields(['id', 'venueId', 'section', 'name', 'description', 'priceMinor', 'currency', 'available', 'createdAt'])
          && item.id == menuItemId
          && menuItemId.matches('[A-Za-z0-9-]{1,64}')
          && isText(item.section, 1, 40)
          && isText(item.name, 1, 60)
          && isText(item.description, 0, 120)
          && item.priceMinor is int && item.priceMinor > 0 && item.priceMinor <= 1000000000
          && item.currency == getData('venues', item.venueId).currency
          && item.available is bool
          && item.createdAt is int;
      }

      allow read: if isVenueOwner(resource.data.venueId)
        || (isActive() && getData('venues', resource.data.venueId).isListed == true);
      allow create: if isVenueOwner(request.resource.data.venueId) && isValidMenuItem(request.resource.data);
      allow update: if isVenueOwner(resource.data.venueId)
        && request.resource.data.venueId == resource.data.venueId
        && isValidMenuItem(request.resource.data);
      allow delete: if isVenueOwner(resource.data.venueId);
    }

    match /coaches/{coachId} {
      allow get: if isOwner(coachId);
      allow read: if isActive() && resource.data.isListed == true;
    }

    match /articles/{articleId} {
      allow read: if (isActive() && resource.data.isListed == true) || isOwner(resource.data.coachId);
    }

    match /submissions/{submissionId} {
      allow read: if isOwner(resource.data.ownerId)
        || (hasRole('reviewer') && resource.data.reviewStatus in ['pending', 'approved', 'rejected']);
    }

    match /reports/{reportId} {
      allow read: if hasRole('reviewer');
    }

    match /reviewLog/{entryId} {
      allow read: if hasRole('reviewer');
    }

    match /suspensions/{userId} {
      allow read: if hasRole('reviewer');
    }
  }
}
