rules_version = '2';

// People write only what is their own, and only the fields listed. All else is the server's.
service cloud.firestore {
  match /databases/{database}/documents {
    function uid() { return request.auth.uid; }
    function account() { return get(/databases/$(database)/documents/users/$(uid())).data; }
    function booking(id) { return get(/databases/$(database)/documents/bookings/$(id)).data; }

    // A token outlives its revocation by up to an hour, so the account's document has the last word.
    function signedIn() {
      return request.auth != null
        && account().deletedAt == null
        && request.auth.token.auth_time >= account().sessionsFrom;
    }
    function hasRole(role) {
      return signedIn() && request.auth.token.get('role', '') == role && account().role == role;
    }
    function isUser(id) { return signedIn() && uid() == id; }
    function isStaff() { return hasRole('staff'); }
    function isInOpenChat(job, providerId) {
      return (isUser(job.customerId) || isUser(job.providerId)) && job.chatOpen && job.providerId == providerId;
    }

    function incoming() { return request.resource.data; }
    function changed() { return incoming().diff(resource.data).affectedKeys(); }
    function hasExactly(data, fields) { return data.keys().toSet() == fields.toSet(); }
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }
    function isWritten(value, max) { return isText(value, 1, max) && value.trim() != ''; }
    function isId(value) { return value.matches('[A-Za-z0-9_-]{1,128}'); }
    function isWhole(value, min, max) { return value is int && value >= min && value <= max; }
    function isInstant(value) { return isWhole(value, 0, 4102444800000); }
    // A browser puts a photo into a style, where anything but base64 could name another address.
    function isJpeg(value, max) { return isText(value, 5, max) && value.matches('/9j/[A-Za-z0-9+/]+={0,2}'); }
    function isPoint(lat, lng) {
      return lat is number && lat >= -90 && lat <= 90 && lng is number && lng >= -180 && lng <= 180;
    }

    match /users/{userId} {
      allow read: if isUser(userId) || isStaff();
      // A pro's name and photo go through the server, which keeps their public card in step.
      allow update: if isUser(userId)
        && changed().hasOnly(resource.data.role == 'pro' ? ['language'] : ['name', 'photo', 'language'])
        && (!changed().hasAny(['name']) || isWritten(incoming().name, 60))
        && (incoming().photo == null || isJpeg(incoming().photo, 40000))
        && incoming().language in ['en', 'fil'];

      match /addresses/{addressId} {
        function isAddress(address) {
          return hasExactly(address, ['id', 'label', 'text', 'notes', 'lat', 'lng', 'city', 'area', 'approximate'])
            && address.id == addressId && isId(addressId)
            && isWritten(address.label, 30)
            && isWritten(address.text, 200)
            && isText(address.notes, 0, 300)
            && isPoint(address.lat, address.lng)
            && isText(address.city, 1, 40)
            && (address.area == null || isText(address.area, 1, 80))
            && address.approximate is bool;
        }
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isAddress(incoming());
      }

      match /favourites/{providerId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && hasExactly(incoming(), ['id', 'createdAt'])
          && incoming().id == providerId && isId(providerId)
          && isInstant(incoming().createdAt);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }

      match /readMarks/{markId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && isId(markId)
          && hasExactly(incoming(), ['upTo'])
          && incoming().upTo >= 0 && isInstant(int(incoming().upTo));
      }
    }

    match /customers/{customerId} {
      allow read: if isUser(customerId) || isStaff();

      match /regulars/{providerId} {
        allow read: if isUser(customerId);
      }
    }

    match /discounts/{discountId} {
      allow read: if isStaff() || isUser(resource.data.userId);
    }

    match /referrals/{refereeId} {
      allow read: if isStaff() || isUser(resource.data.referrerId);
    }

    match /providers/{providerId} {
      function isShift(shift) {
        return shift == null
          || (hasExactly(shift, ['from', 'to']) && isWhole(shift.from, 0, 1439) && isWhole(shift.to, shift.from + 1, 1440));
      }
      function isWeek(hours) {
        return hours is list && hours.size() == 7
          && isShift(hours[0]) && isShift(hours[1]) && isShift(hours[2]) && isShift(hours[3])
          && isShift(hours[4]) && isShift(hours[5]) && isShift(hours[6]);
      }
      // Rules can't loop, so the days are checked as one text, and must split back into themselves.
      function areDays(days) {
        let day = '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
        return days is list && days.size() <= 60
          && (days.size() == 0
            || (days.join(',').matches(day + '(,' + day + ')*') && days.join(',').split(',') == days));
      }
      function isPayoutAccount(to) {
        return hasExactly(to, ['kind', 'bank', 'holder', 'number'])
          && to.kind in ['gcash', 'maya', 'bank']
          && isText(to.bank, 0, 60)
          && isText(to.holder, 1, 60)
          && to.number.matches('[+]?[0-9]{6,20}');
      }
      function areSettings(pro) {
        return pro.available is bool
          && isWeek(pro.hours)
          && areDays(pro.daysOff)
          && (pro.travelKm == null || isWhole(pro.travelKm, 1, 60))
          && ((pro.homeLat == null && pro.homeLng == null) || isPoint(pro.homeLat, pro.homeLng))
          && (pro.payoutAccount == null || isPayoutAccount(pro.payoutAccount));
      }
      allow read: if isUser(providerId) || isStaff();
      allow update: if isUser(providerId)
        && changed().hasOnly(['available', 'hours', 'daysOff', 'travelKm', 'homeLat', 'homeLng', 'payoutAccount'])
        && areSettings(incoming());
    }

    // Anyone can sign up, so nobody gets to list every pro.
    match /proCards/{providerId} {
      allow get: if signedIn();

      match /reviews/{reviewId} {
        allow read: if signedIn();
      }
    }

    match /categories/{categoryId} {
      allow read: if signedIn();
    }

    match /bookings/{bookingId} {
      function isCustomer() { return isUser(booking(bookingId).customerId); }
      function isVisitingPro() {
        return isUser(booking(bookingId).providerId) && booking(bookingId).chatOpen;
      }
      allow read: if isStaff() || isUser(resource.data.customerId) || isUser(resource.data.providerId);

      match /private/visit {
        allow get: if isCustomer() || isVisitingPro() || isStaff();
      }

      match /private/health {
        allow get: if isCustomer() || isVisitingPro();
      }

      match /requestPhotos/{photoId} {
        allow read: if isCustomer() || isVisitingPro() || isStaff();
      }

      match /withdrawals/{withdrawalId} {
        allow read: if isStaff();
      }

      // A pro reads only what was written under them, and only while the booking is theirs.
      function readsThread() {
        return isCustomer()
          || (isUser(booking(bookingId).providerId) && resource.data.providerId == uid());
      }
      function addsToThread(id) {
        return isInOpenChat(booking(bookingId), incoming().providerId)
          && incoming().senderId == uid()
          && incoming().id == id
          && id.matches('[A-Za-z0-9_-]{1,40}');
      }
      function part(name, id) { return /databases/$(database)/documents/bookings/$(bookingId)/$(name)/$(id); }

      // A photo and its message are written together, so neither is ever found without the other.
      match /messages/{messageId} {
        function isWords(message) {
          return message.kind == 'text' && isText(message.text, 1, 2000) && message.photo == null;
        }
        function isPhoto(message) {
          return message.kind == 'photo' && message.text == ''
            && hasExactly(message.photo, ['width', 'height'])
            && isWhole(message.photo.width, 1, 1280)
            && isWhole(message.photo.height, 1, 1280)
            && existsAfter(part('photos', messageId));
        }
        allow read: if readsThread();
        allow create: if addsToThread(messageId)
          && hasExactly(incoming(), ['id', 'senderId', 'providerId', 'kind', 'text', 'photo', 'createdAt', 'storedAt'])
          && isInstant(incoming().createdAt)
          && incoming().storedAt == request.time
          && (isWords(incoming()) || isPhoto(incoming()));
      }

      match /photos/{messageId} {
        allow get: if readsThread();
        allow create: if addsToThread(messageId)
          && hasExactly(incoming(), ['id', 'senderId', 'providerId', 'data'])
          && isJpeg(incoming().data, 400000)
          && getAfter(part('messages', messageId)).data.kind == 'photo';
      }
    }

    match /calls/{callId} {
      function isSideOf(call) { return isUser(call.calleeId) || isUser(call.callerId); }
      allow read: if isSideOf(resource.data);

      match /candidates/{candidateId} {
        function call() { return get(/databases/$(database)/documents/calls/$(callId)).data; }
        allow read: if isSideOf(call());
        allow create: if isInOpenChat(booking(call().bookingId), call().providerId)
          && call().status == 'answered'
          && isId(candidateId)
          && hasExactly(incoming(), ['senderId', 'candidate'])
          && incoming().senderId == uid()
          && isText(incoming().candidate, 1, 1000);
      }
    }

    match /offers/{offerId} {
      allow read: if isStaff() || isUser(resource.data.providerId);
    }

    match /payouts/{payoutId} {
      allow read: if isStaff() || isUser(resource.data.providerId);
    }

    match /payments/{paymentId} {
      allow read: if isStaff() || isUser(resource.data.customerId);
    }

    match /ratings/{bookingId} {
      allow read: if isStaff() || isUser(resource.data.customerId);
    }

    match /cases/{caseId} {
      allow read: if isStaff() || isUser(resource.data.raisedBy);
    }

    match /invitations/{invitationId} {
      allow read: if isStaff();
    }

    match /settings/{name} {
      allow read: if isStaff();
    }

    match /staffLog/{entryId} {
      allow read: if isStaff();
    }
  }
}
