rules_version = '2';

// Anything not allowed here is denied. A collection without a write rule is written only by the
// backend, and one without a match block is neither read nor written by clients.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity and membership

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMemberPath(teamId, userId) {
      return /databases/$(database)/documents/teams/$(teamId)/members/$(userId);
    }

    function isMember(teamId) {
      return request.auth != null && exists(getMemberPath(teamId, request.auth.uid));
    }

    function hasRole(teamId, userId, role) {
      return get(getMemberPath(teamId, userId)).data.role == role;
    }

    function isCoach(teamId) {
      return request.auth != null && hasRole(teamId, request.auth.uid, 'coach');
    }

    function isOwnerInTeam(data, ownerField) {
      return isUser(data[ownerField]) && isMember(data.team_id);
    }

    function getData(collectionId, documentId) {
      return get(/databases/$(database)/documents/$(collectionId)/$(documentId)).data;
    }

    // The SDK repeats a delete whose acknowledgement was lost.
    function isRepeatedDelete() {
      return request.auth != null && resource == null;
    }

    // Field validation

    function hasExactFields(fields) {
      return request.resource.data.keys().hasAll(fields)
        && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Matches the backend's idSchema, so every client can parse the document.
    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,299}');
    }

    // The character class is the set that String.prototype.trim removes.
    function isNotBlank(text) {
      return text is string && !text.matches('[\\s\\p{Z}\\x{0B}\\x{FEFF}]*');
    }

    // A pattern counts code points, as the app does; size() counts UTF-16 units.
    function isText(text, maxLength) {
      return isNotBlank(text) && text.matches('(?s).{1,' + string(maxLength) + '}');
    }

    // RE2 limits one repetition to 1000, so 2000 code points take two.
    function isLongText(text) {
      return isNotBlank(text) && text.matches('(?s).{1,1000}|.{1000}.{1,1000}');
    }

    // timestamp.date fails on a day that does not exist. UTC+14 is the earliest time zone.
    function isPastOrCurrentDate(date) {
      return date.matches('20[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]))
          <= request.time + duration.value(14, 'h');
    }

    function isOwnMedia(key, kind) {
      let media = getData('media', key);
      return isUser(media.owner_id) && media.kind == kind && media.status == 'ready';
    }

    function isOwnVideo(videoId, teamId) {
      let video = getData('videos', videoId);
      return isUser(video.owner_id) && video.team_id == teamId;
    }

    function hasTargetInTeam(data) {
      let target = getData(data.target_type + 's', data.target_id);
      return target.team_id == data.team_id && target.get('deleted_at', null) == null;
    }

    // Accounts and teams

    match /users/{userId} {
      function isValidUser(user) {
        let settings = user.notification_settings;
        return isText(user.display_name, 40)
          && (user.avatar_key == null
            || user.avatar_key == resource.data.avatar_key
            || isOwnMedia(user.avatar_key, 'avatar'))
          && settings.keys().hasOnly(['analysis', 'comments', 'messages'])
          && settings.analysis is bool
          && settings.comments is bool
          && settings.messages is bool
          && user.blocked_user_ids is list
          && user.blocked_user_ids.size() <= 500;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['display_name', 'avatar_key', 'notification_settings', 'blocked_user_ids'])
        && isValidUser(request.resource.data);
    }

    match /teams/{teamId} {
      allow get: if isMember(teamId);

      match /members/{userId} {
        allow read: if isMember(teamId);
        allow update: if isUser(userId)
          && changesOnly(['position'])
          && (request.resource.data.position == null || isText(request.resource.data.position, 40));
      }
    }

    match /team_invites/{teamId} {
      allow get: if isCoach(teamId);
    }

    // Videos

    match /videos/{videoId} {
      allow read: if isMember(resource.data.team_id);
    }

    match /analyses/{videoId} {
      allow read: if isMember(resource.data.team_id);
    }

    // Timeline

    match /posts/{postId} {
      function hasValidContent(post) {
        return isLongText(post.body)
          && isPastOrCurrentDate(post.practiced_on)
          && (post.video_id == null || isOwnVideo(post.video_id, post.team_id));
      }

      function isValidNewPost(post) {
        return hasExactFields([
            'id', 'team_id', 'author_id', 'body', 'video_id', 'practiced_on', 'reaction_counts',
            'comment_count', 'created_at', 'edited_at', 'deleted_at'
          ])
          && post.id == postId
          && isId(postId)
          && post.reaction_counts == {'fire': 0, 'like': 0, 'clap': 0, 'muscle': 0}
          && post.comment_count == 0
          && post.created_at == request.time
          && post.edited_at == null
          && post.deleted_at == null
          && hasValidContent(post);
      }

      function isValidEdit(post) {
        return changesOnly(['body', 'video_id', 'practiced_on', 'edited_at'])
          && post.edited_at == request.time
          && hasValidContent(post);
      }

      function isValidDeletion(post) {
        return changesOnly(['body', 'video_id', 'deleted_at'])
          && post.deleted_at == request.time
          && post.body == ''
          && post.video_id == null;
      }

      allow read: if isMember(resource.data.team_id);
      allow create: if isOwnerInTeam(request.resource.data, 'author_id')
        && isValidNewPost(request.resource.data);
      allow update: if isOwnerInTeam(resource.data, 'author_id')
        && resource.data.deleted_at == null
        && (isValidDeletion(request.resource.data) || isValidEdit(request.resource.data));
    }

    match /comments/{commentId} {
      function isValidComment(comment) {
        return hasExactFields([
            'id', 'team_id', 'target_type', 'target_id', 'author_id', 'body', 't_sec', 'created_at'
          ])
          && comment.id == commentId
          && isId(commentId)
          && comment.target_type in ['post', 'video']
          && isText(comment.body, 1000)
          && (comment.t_sec == null
            || (comment.target_type == 'video' && comment.t_sec >= 0 && comment.t_sec <= 61))
          && comment.created_at == request.time
          && hasTargetInTeam(comment);
      }

      allow read: if isMember(resource.data.team_id);
      allow create: if isOwnerInTeam(request.resource.data, 'author_id')
        && isValidComment(request.resource.data);
      allow delete: if isRepeatedDelete() || isOwnerInTeam(resource.data, 'author_id');
    }

    match /reactions/{reactionId} {
      function isValidReaction(reaction) {
        return hasExactFields(['team_id', 'target_type', 'target_id', 'user_id', 'kind'])
          && reaction.target_type in ['post', 'video']
          && reaction.kind in ['fire', 'like', 'clap', 'muscle']
          && reactionId
            == [reaction.target_type, reaction.target_id, reaction.user_id, reaction.kind].join('_')
          && hasTargetInTeam(reaction);
      }

      allow read: if isMember(resource.data.team_id);
      // The id fixes every field, so an update only repeats the same reaction.
      allow create, update: if isOwnerInTeam(request.resource.data, 'user_id')
        && isValidReaction(request.resource.data);
      // A reaction's id is predictable, so only its owner learns whether it exists.
      allow delete: if (isRepeatedDelete() && reactionId.split('_')[2] == request.auth.uid)
        || isOwnerInTeam(resource.data, 'user_id');
    }

    match /reports/{reportId} {
      allow read: if isCoach(resource.data.team_id)
        && resource.data.reported_user_id != request.auth.uid;
    }

    // Conversations

    match /coach_sessions/{sessionId} {
      allow read: if isOwnerInTeam(resource.data, 'user_id');
    }

    match /coach_messages/{messageId} {
      allow read: if isOwnerInTeam(resource.data, 'user_id');
    }

    match /dm_threads/{threadId} {
      function isParticipant(thread) {
        return (isUser(thread.coach_id) || isUser(thread.player_id)) && isMember(thread.team_id);
      }

      function isOpen(thread) {
        return hasRole(thread.team_id, thread.coach_id, 'coach')
          && hasRole(thread.team_id, thread.player_id, 'player')
          && !(thread.player_id in getData('users', thread.coach_id).blocked_user_ids)
          && !(thread.coach_id in getData('users', thread.player_id).blocked_user_ids);
      }

      allow read: if isParticipant(resource.data);

      match /dm_messages/{messageId} {
        function isValidMessage(message) {
          return hasExactFields([
              'id', 'thread_id', 'sender_id', 'body', 'image_key', 'read_at', 'created_at'
            ])
            && message.id == messageId
            && isId(messageId)
            && message.thread_id == threadId
            && isUser(message.sender_id)
            && (message.body != null || message.image_key != null)
            && (message.body == null || isLongText(message.body))
            && (message.image_key == null
              || (isOwnMedia(message.image_key, 'message_image')
                && getData('media', message.image_key).thread_id == threadId))
            && message.read_at == null
            && message.created_at == request.time;
        }

        allow read: if isParticipant(getData('dm_threads', threadId));
        allow create: if isParticipant(getData('dm_threads', threadId))
          && isOpen(getData('dm_threads', threadId))
          && isValidMessage(request.resource.data);
      }
    }

    // Growth

    match /practice_logs/{logId} {
      function hasValidEntry(log) {
        return isPastOrCurrentDate(log.practiced_on)
          && log.minutes is int
          && log.minutes >= 1
          && log.minutes <= 600
          && (log.note == null || isText(log.note, 500));
      }

      allow read: if isOwnerInTeam(resource.data, 'user_id') || isCoach(resource.data.team_id);
      allow create: if isOwnerInTeam(request.resource.data, 'user_id')
        && hasExactFields([
          'id', 'user_id', 'team_id', 'practiced_on', 'minutes', 'note', 'video_id', 'created_at'
        ])
        && request.resource.data.id == logId
        && isId(logId)
        && request.resource.data.video_id == null
        && request.resource.data.created_at == request.time
        && hasValidEntry(request.resource.data);
      allow update: if isOwnerInTeam(resource.data, 'user_id')
        && changesOnly(['practiced_on', 'minutes', 'note'])
        && hasValidEntry(request.resource.data);
      allow delete: if isRepeatedDelete() || isOwnerInTeam(resource.data, 'user_id');
    }

    match /practice_summaries/{summaryId} {
      allow read: if isOwnerInTeam(resource.data, 'user_id') || isCoach(resource.data.team_id);
    }

    // Notifications

    match /devices/{deviceId} {
      function isValidDevice(device) {
        return hasExactFields(['user_id', 'push_token', 'platform'])
          && isUser(device.user_id)
          && request.auth.token.auth_time
            >= getData('users', device.user_id).get('min_auth_time_sec', 0)
          && isText(device.push_token, 1000)
          && device.platform in ['ios', 'android'];
      }

      allow read, delete: if isUser(resource.data.user_id);
      allow create: if isValidDevice(request.resource.data);
      allow update: if isUser(resource.data.user_id) && isValidDevice(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwnerInTeam(resource.data, 'user_id');
      allow update: if isOwnerInTeam(resource.data, 'user_id')
        && changesOnly(['is_read'])
        && request.resource.data.is_read is bool;
    }
  }
}
