rules_version = '2';

// Anything not matched here is denied, which covers every server-only collection.
service cloud.firestore {
  match /databases/{database}/documents {
    match /families/{familyId} {
      function getDevicePath() {
        return /databases/$(database)/documents/families/$(familyId)/devices/$(request.auth.token.deviceId);
      }
      // An ID token outlives revocation, so its device document must still exist.
      function isSignedIn() {
        return request.auth != null
          && request.auth.token.get('familyId', null) == familyId
          && exists(getDevicePath());
      }
      // A second parent is signed in during onboarding, but is a member only once verified.
      function isMember() {
        return isSignedIn() && get(getDevicePath()).data.hasFamilyAccess;
      }
      function isParent() {
        return isMember() && request.auth.token.role == 'parent';
      }
      function isSelf(memberId) {
        return isMember() && request.auth.uid == memberId;
      }
      function isKid(kidId) {
        return isSelf(kidId) && request.auth.token.role == 'kid';
      }
      // Lets a screen tell a deleted record from a failed read.
      function isMemberGettingMissingDocument() {
        return request.method == 'get' && resource == null && isMember();
      }
      function canReadKidRecord() {
        return isParent() || isMemberGettingMissingDocument() || isKid(resource.data.kidId);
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
        allow get: if isSignedIn() && request.auth.uid == parentId;
      }

      // Read by parents only.
      match /invitations/{invitationId} { allow read: if isParent(); }
      match /sharedDevices/{sharedDeviceId} { allow read: if isParent(); }
      match /bankAccounts/{bankAccountId} { allow read: if isParent(); }
      match /transfers/{transferId} { allow read: if isParent(); }
      match /recaps/{recapId} { allow read: if isParent(); }
      match /recapSubscriptions/{parentId} { allow read: if isParent(); }

      // Read by parents, and by the kid whose id is the document's id.
      match /kids/{kidId} { allow read: if isParent() || isKid(kidId); }
      match /limits/{kidId} { allow read: if isParent() || isKid(kidId); }
      match /milestoneProgress/{kidId} { allow read: if isParent() || isKid(kidId); }
      match /allowances/{kidId} { allow read: if isParent() || isKid(kidId); }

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
        allow get: if request.auth != null
          && request.auth.token.get('familyId', null) == familyId
          && request.auth.token.deviceId == deviceId;
      }

      // The rest are the only documents that a client writes, each by its owner alone.

      match /notifications/{notificationId} {
        allow read: if isMemberGettingMissingDocument() || isSelf(resource.data.recipientId);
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
        allow read: if isParent() || isKid(kidId);
        allow create, update: if isKid(kidId)
          && hasExactFields(['id', 'kidId', 'completedLessonIds', 'dismissedLessonIds', 'updatedDay'])
          && request.resource.data.id == kidId
          && request.resource.data.kidId == kidId
          && isLessonIdSet(request.resource.data.completedLessonIds)
          && isLessonIdSet(request.resource.data.dismissedLessonIds)
          && request.resource.data.updatedDay.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
      }

      match /budgets/{kidId} {
        allow read: if isParent() || isKid(kidId);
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
