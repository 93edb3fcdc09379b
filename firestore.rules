rules_version = '2';

// Business records are reachable only through the `api` function, because rules cannot omit fields.
// Everything that is not matched below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /companies/{companyId} {
      function hasCompanyClaim() {
        return request.auth != null && request.auth.token.get('companyId', '') == companyId;
      }

      // Tokens outlive a deactivation or a role change, so the stored user decides both.
      function getUser() {
        return get(/databases/$(database)/documents/companies/$(companyId)/users/$(request.auth.uid)).data;
      }

      function getRole() {
        return get(/databases/$(database)/documents/companies/$(companyId)/roles/$(getUser().roleId)).data;
      }

      function isActiveMember() {
        return hasCompanyClaim() && getUser().isActive;
      }

      function isAssignee() {
        return isActiveMember()
          && (resource.data.assignee == request.auth.uid || resource.data.assignee in getRole().actions);
      }

      function isOwnerUpdate(allowedFields) {
        return isActiveMember()
          && resource.data.assignee == request.auth.uid
          && request.resource.data.version == resource.data.version + 1
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(allowedFields.concat(['version']));
      }

      allow get: if isActiveMember();

      match /users/{userId} {
        // A deactivated user may read this one document, which is how the app learns of the deactivation.
        allow get: if hasCompanyClaim() && userId == request.auth.uid;

        match /drafts/{draftId} {
          function isOwner() {
            return isActiveMember() && userId == request.auth.uid;
          }

          function isValidDraft(draft, expectedVersion) {
            return draft.keys().hasOnly(['json', 'version', 'updatedAt'])
              && draft.json is string && draft.json.size() <= 300000
              && draft.updatedAt is int
              && draft.version == expectedVersion
              && draftId.size() <= 100;
          }

          allow read, delete: if isOwner();
          allow create: if isOwner() && isValidDraft(request.resource.data, 1);
          allow update: if isOwner() && isValidDraft(request.resource.data, resource.data.version + 1);
        }
      }

      match /roles/{roleId} {
        allow get: if isActiveMember() && roleId == getUser().roleId;
      }

      match /tasks/{taskId} {
        function isCompletedByCaller(task) {
          return task.status == 'done' && task.completedById == request.auth.uid && task.completedAt is int;
        }

        allow read: if isAssignee();
        allow update: if isOwnerUpdate(['status', 'completedAt', 'completedById'])
          && resource.data.type == 'tasks.free'
          && resource.data.status == 'open'
          && isCompletedByCaller(request.resource.data);
      }

      match /reminders/{reminderId} {
        allow read: if isAssignee();
        allow update: if isOwnerUpdate(['isRead']) && request.resource.data.isRead is bool;
      }
    }
  }
}
