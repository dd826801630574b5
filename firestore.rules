rules_version = '2';

// Anything not matched here is denied, which covers every server-only collection.
service cloud.firestore {
  match /databases/{database}/documents {
    match /families/{familyId} {
      function getDevicePath() {
        return /databases/$(database)/documents/families/$(familyId)/devices/$(request.auth.token.deviceId);
      }
      function hasFamilyToken() {
        return request.auth != null && request.auth.token.get('familyId', null) == familyId;
      }
      function hasParentToken() {
        return request.auth.token.role == 'parent';
      }
      function hasKidToken(kidId) {
        return request.auth.token.role == 'kid' && request.auth.uid == kidId;
      }
      // An ID token outlives revocation, so its device document must still exist: without it this
      // expression is an error, which denies. A second parent has access only once verified.
      // Every update of a listener evaluates its rule again, so a rule should call this only once.
      function isMember() {
        return hasFamilyToken() && get(getDevicePath()).data.hasFamilyAccess;
      }
      function isParent() {
        return isMember() && hasParentToken();
      }
      function isSelf(memberId) {
        return isMember() && request.auth.uid == memberId;
      }
      function isKid(kidId) {
        return isMember() && hasKidToken(kidId);
      }
      function isParentOrKid(kidId) {
        return isMember() && (hasParentToken() || hasKidToken(kidId));
      }
      // Allowing this lets a screen tell a deleted record from a failed read.
      function isGettingMissingDocument() {
        return request.method == 'get' && resource == null;
      }
      function canReadKidRecord() {
        return isMember()
          && (hasParentToken() || isGettingMissingDocument() || hasKidToken(resource.data.kidId));
      }
      function hasExactFields(fields) {
        return request.resource.data.keys().toSet() == fields.toSet();
      }
      function isAmount(cents) {
        return cents is int && cents >= 0 && cents <= 10000000;
      }

      allow get: if isParent();

      match /parents/{parentId} {
        allow read: if isParent();
        allow get: if hasFamilyToken() && request.auth.uid == parentId && exists(getDevicePath());
      }

      // Read by parents only.
      match /invitations/{invitationId} { allow read: if isParent(); }
      match /sharedDevices/{sharedDeviceId} { allow read: if isParent(); }
      match /bankAccounts/{bankAccountId} { allow read: if isParent(); }
      match /transfers/{transferId} { allow read: if isParent(); }
      match /recaps/{recapId} { allow read: if isParent(); }
      match /recapSubscriptions/{parentId} { allow read: if isParent(); }

      // Read by parents, and by the kid whose id is the document's id.
      match /kids/{kidId} { allow read: if isParentOrKid(kidId); }
      match /limits/{kidId} { allow read: if isParentOrKid(kidId); }
      match /milestoneProgress/{kidId} { allow read: if isParentOrKid(kidId); }
      match /allowances/{kidId} { allow read: if isParentOrKid(kidId); }

      // Read by parents, and by the kid whom `kidId` names.
      match /cards/{cardId} { allow read: if canReadKidRecord(); }
      match /purchases/{purchaseId} { allow read: if canReadKidRecord(); }
      match /merchantHistories/{historyId} { allow read: if canReadKidRecord(); }
      match /requests/{requestId} { allow read: if canReadKidRecord(); }
      match /chores/{choreId} { allow read: if canReadKidRecord(); }
      match /paydays/{paydayId} { allow read: if canReadKidRecord(); }
      match /goals/{goalId} { allow read: if canReadKidRecord(); }
      match /ledger/{entryId} { allow read: if canReadKidRecord(); }
      match /rollups/{rollupId} { allow read: if canReadKidRecord(); }

      match /choreSeries/{seriesId} {
        // A series with no kid is claimable by any of them, and never records who claimed it.
        allow read: if canReadKidRecord()
          || (isKid(request.auth.uid) && resource.data.kidId == null);
      }

      match /devices/{deviceId} {
        allow read: if isParent();
        // No existence check, so that an unlinked device can observe its own deletion.
        allow get: if hasFamilyToken() && request.auth.token.deviceId == deviceId;
      }

      // The rest are the only documents that a client writes, each by its owner alone.

      match /notifications/{notificationId} {
        allow read: if isMember()
          && (isGettingMissingDocument() || request.auth.uid == resource.data.recipientId);
        allow update: if isSelf(resource.data.recipientId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /preferences/{memberId} {
        allow get: if isSelf(memberId);
        allow create, update: if isSelf(memberId)
          && hasExactFields(['id', 'urgentByEmail', 'urgentBySms'])
          && request.resource.data.id == memberId
          && request.resource.data.urgentByEmail is bool
          && request.resource.data.urgentBySms is bool;
      }

      match /alertRules/{ruleId} {
        function isValidAlertRule(rule) {
          return hasExactFields(['id', 'familyId', 'parentId', 'kind', 'thresholdCents', 'enabled'])
            && rule.id == ruleId
            && rule.familyId == familyId
            && rule.parentId == request.auth.uid
            && rule.kind in ['purchase', 'over_amount', 'declined', 'low_balance', 'chore_submitted']
            && ruleId == rule.parentId + '_' + rule.kind
            && (rule.thresholdCents == null || isAmount(rule.thresholdCents))
            && rule.enabled is bool;
        }
        allow read: if isParent();
        allow create, update: if isParent() && isValidAlertRule(request.resource.data);
      }

      match /lessonProgress/{kidId} {
        function isLessonIdSet(lessonIds) {
          return lessonIds is list
            && lessonIds.toSet().size() == lessonIds.size()
            && lessonIds.hasOnly([
              'earning', 'payday', 'goal', 'interest', 'card', 'needs_and_wants', 'tips_and_tax',
              'repeating_charge', 'pending_hold', 'decline', 'refund', 'card_safety'
            ]);
        }
        allow read: if isParentOrKid(kidId);
        allow create, update: if isKid(kidId)
          && hasExactFields(['id', 'kidId', 'completedLessonIds', 'dismissedLessonIds', 'updatedDay'])
          && request.resource.data.id == kidId
          && request.resource.data.kidId == kidId
          && isLessonIdSet(request.resource.data.completedLessonIds)
          && isLessonIdSet(request.resource.data.dismissedLessonIds)
          && request.resource.data.updatedDay.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
      }

      match /budgets/{kidId} {
        allow read: if isParentOrKid(kidId);
        allow delete: if isKid(kidId);
        allow create, update: if isKid(kidId)
          && hasExactFields(['id', 'kidId', 'weeklyCents'])
          && request.resource.data.id == kidId
          && request.resource.data.kidId == kidId
          && isAmount(request.resource.data.weeklyCents);
      }
    }
  }
}
