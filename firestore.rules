rules_version = '2';

// Whatever is not allowed here is denied. Money, status and rights are written by the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function userPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function staffPath() {
      return /databases/$(database)/documents/staff/$(request.auth.uid);
    }

    // False for a sign-in that began before its user signed out everywhere.
    function isCurrent() {
      return !exists(userPath())
        || get(userPath()).data.get('sessionEpoch', 0) == request.auth.token.get('epoch', 0);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isCurrent();
    }

    function isInvestor() {
      return request.auth != null && exists(userPath()) && get(userPath()).data.role == 'investor' && isCurrent();
    }

    function isApprovedInvestor() {
      return isInvestor() && get(userPath()).data.get('kycStatus', 'none') == 'approved';
    }

    // A staff sign-in ends after 12 hours, and for good when a role is taken away.
    function isStaffSessionOpen() {
      return get(staffPath()).data.get('sessionEpoch', 0) == request.auth.token.get('epoch', 0)
        && request.time.toMillis() < (request.auth.token.auth_time + 12 * 60 * 60) * 1000;
    }

    function holds(roles) {
      return request.auth != null && exists(staffPath()) && isStaffSessionOpen()
        && get(staffPath()).data.roles.hasAny(roles.concat(['admin']));
    }

    function isStaff() {
      return holds(['compliance', 'credit', 'treasury']);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Public

    match /platform/stats {
      allow get: if true;
    }
    match /settings/operator {
      allow get: if true;
    }
    match /calendar/workingDays {
      allow get: if true;
    }
    // The apps count its one document to learn whether they are connected.
    match /release/{id} {
      allow read: if true;
    }

    // The BIK directory, a bank at a time

    match /banks/{bik} {
      allow get: if request.auth != null;
    }
    match /directory/{id} {
      allow read: if holds(['treasury']);
    }

    // A client's own

    match /users/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /profiles/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /passports/{uid} {
      allow read: if isOwner(uid) || holds(['compliance']);
    }
    match /companies/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /qualifications/{uid} {
      allow read: if isOwner(uid) || holds(['compliance']);
    }
    match /wallets/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /standingWithdrawals/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /cashOuts/{id} {
      allow read: if isOwner(resource.data.userId) || isStaff();
    }
    match /summaries/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /summaryArchives/{uid} {
      allow read: if isOwner(uid) || isStaff();
    }
    match /consents/{id} {
      allow read: if isOwner(resource.data.userId) || holds(['compliance']);
    }
    match /transactions/{id} {
      allow read: if isOwner(resource.data.userId) || isStaff();
    }
    match /positions/{id} {
      allow read: if isOwner(resource.data.investorId) || isStaff();
    }
    match /baskets/{id} {
      allow read: if isOwner(resource.data.investorId) || isStaff();
    }
    match /reservations/{id} {
      // By id too, so that an investor can watch one that does not exist yet.
      allow get: if isOwner(id.split('_')[0]);
      allow read: if isOwner(resource.data.investorId) || isStaff();
    }

    // Income tax

    match /taxSettings/{id} {
      allow get: if isInvestor() || isStaff();
    }
    match /taxPeriods/{id} {
      allow read: if holds(['treasury']);
    }
    match /taxRecords/{id} {
      allow read: if isOwner(resource.data.userId) || holds(['treasury']);
    }

    // The three that a client writes

    match /preferences/{uid} {
      function isValid(data) {
        return data.keys().hasOnly(['id', 'language', 'hideBalances', 'repaymentsReadAt', 'repaymentsReadSum'])
          && data.id == uid
          && data.get('language', 'ru') in ['ru', 'en']
          && data.get('hideBalances', false) is bool
          && data.get('repaymentsReadAt', 0) is int
          && data.get('repaymentsReadSum', 0) is int;
      }
      allow read: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValid(request.resource.data);
    }
    match /notifications/{id} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && changesOnly(['read']) && request.resource.data.read is bool;
    }
    match /autoInvestSettings/{uid} {
      allow read: if isOwner(uid) || isStaff();
      allow update: if isOwner(uid) && changesOnly(['enabled', 'paused'])
        && request.resource.data.enabled == false && request.resource.data.get('paused', false) == false;
    }

    // Loans and the market

    match /loans/{id} {
      // A cancelled loan may be an application that its borrower withdrew.
      function isPublished(loan) {
        return loan.status in ['fundraising', 'funded', 'active', 'overdue', 'default', 'repaid']
          || loan.publishedAt > 0;
      }
      allow read: if (isInvestor() && isPublished(resource.data)) || isOwner(resource.data.borrowerId) || isStaff();
    }
    match /businesses/{id} {
      // It can name a sole proprietor.
      allow read: if isApprovedInvestor() || isStaff() || isOwner(resource.data.ownerId);
    }
    match /businessMarks/{id} {
      allow read: if isInvestor() || isStaff();
    }
    match /loanFiles/{id} {
      allow read: if isOwner(resource.data.borrowerId) || isStaff();
    }
    match /creditMemos/{id} {
      allow read: if holds(['credit']);
    }
    match /borrowerStatements/{uid} {
      allow read: if isOwner(uid) || holds(['credit']);
    }
    match /statementAnalyses/{id} {
      allow read: if holds(['credit']);
    }
    match /loanAccounts/{id} {
      allow read: if isOwner(get(/databases/$(database)/documents/loans/$(id)).data.borrowerId) || isStaff();
    }
    match /loanJournals/{id} {
      allow read: if isOwner(resource.data.borrowerId) || isStaff();
    }
    match /restructurings/{id} {
      allow read: if isStaff() || isOwner(resource.data.borrowerId);
    }
    match /payouts/{id} {
      // An excess goes to the borrower's own account, so its payout names nobody else.
      allow read: if resource.data.kind == 'excess' && isOwner(resource.data.userId);
    }
    match /schedules/{id} {
      allow read: if isInvestor() || isOwner(resource.data.borrowerId) || isStaff();
    }
    match /repayments/{id} {
      allow read: if isInvestor() || isOwner(resource.data.borrowerId) || isStaff();
    }
    match /collectionNotes/{id} {
      allow read: if isStaff() || (isInvestor()
        && exists(/databases/$(database)/documents/holders/$(request.auth.uid + '_' + resource.data.loanId)));
    }
    match /marketOffers/{id} {
      allow read: if (isInvestor() && resource.data.status == 'open') || isOwner(resource.data.sellerId) || isStaff();
    }

    // Staff

    match /staff/{uid} {
      allow read: if isOwner(uid) || holds(['compliance']);
    }
    match /approvals/{id} {
      // A proposal repeats its record, so it is read by those who read that.
      function isAboutPeople() {
        return resource.data.command in ['addStaff', 'setStaffRoles', 'changeIdentifier', 'setTaxResidency'];
      }
      allow get: if resource == null && isStaff();
      allow read: if isAboutPeople() ? holds(['compliance']) : holds(['treasury', 'credit']);
    }
    match /auditRuns/{day} {
      allow read: if isStaff();
    }
    match /auditFindings/{id} {
      allow read: if isStaff();
    }
    match /auditTrail/{id} {
      allow read: if holds(['compliance']);
    }
    match /{collection}/{id} {
      allow read: if collection in ['jobs', 'jobQueues', 'houseAccounts', 'references', 'reconciliations'] && isStaff();
      allow read: if collection in ['payouts', 'bankPayments', 'setAside'] && holds(['treasury', 'credit']);
      allow read: if collection in ['collectionCases', 'caseEntries'] && holds(['credit']);
      allow read: if collection in ['payoutBatches', 'statementImports', 'feeSettings'] && holds(['treasury']);
    }
  }
}
