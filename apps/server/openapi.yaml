openapi: 3.0.3
info:
  title: Kotoha API
  version: 1.0.0
  description: Content, accounts and sync for the Kotoha app.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Erase the account and all of its records.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, token_not_valid, user_not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /auth/code:
    post:
      operationId: requestLoginCode
      description: Mail a six-digit login code. The response is the same with and
        without an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginCodeSent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Issue a new token pair. The submitted refresh token stays valid
        until it expires.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefresh'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: token_not_valid, user_not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /auth/verify:
    post:
      operationId: verifyLoginCode
      description: Exchange a login code for tokens. The first sign-in creates the
        account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginCodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request, invalid_code, code_expired
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /billing/receipts:
    post:
      operationId: submitReceipt
      description: Queue the verification of a store receipt. Post it again to poll
        for the result.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptSubmission'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, token_not_valid, user_not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: receipt_already_claimed
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: billing_unavailable, service_unavailable
  /books:
    get:
      operationId: listBooks
      description: Return every book in catalog order.
      tags:
      - books
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WordBook'
          description: ''
  /books/{id}/words:
    get:
      operationId: getWordPage
      description: Return up to 500 words of a book. A premium book requires an entitlement.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: page
        schema:
          type: integer
          minimum: 1
          default: 1
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WordPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: token_not_valid, user_not_found
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: premium_required
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /entitlement:
    get:
      operationId: getEntitlement
      description: Return the user's entitlement. An expired one keeps `productId`
        and `expiresAt`.
      tags:
      - entitlement
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, token_not_valid, user_not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /health:
    get:
      operationId: getHealth
      description: Check that the database answers a query.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /leaderboard:
    get:
      operationId: getLeaderboard
      description: Return the 50 best scores and the user's rank. Weeks start on Monday
        in Asia/Shanghai.
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - week
          - all
          type: string
          default: week
          minLength: 1
      tags:
      - leaderboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: token_not_valid, user_not_found
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: premium_required
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /paper-catalog:
    get:
      operationId: getPaperCatalog
      description: Return every paper without its questions, from N5 to N1 and newest
        first.
      tags:
      - paper-catalog
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PaperSummary'
          description: ''
  /papers:
    get:
      operationId: listPapers
      description: Return the paper catalog to a user with an entitlement.
      tags:
      - papers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PaperSummary'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: token_not_valid, user_not_found
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: premium_required
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /papers/{id}:
    get:
      operationId: getPaper
      description: Return a paper with its questions, answers and explanations.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - papers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Paper'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: token_not_valid, user_not_found
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: premium_required
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /sync/pull:
    get:
      operationId: pullChanges
      description: Return up to 20,000 records that changed after the cursor `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The cursor of the previous pull.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPull'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, token_not_valid, user_not_found
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
  /sync/push:
    post:
      operationId: pushChanges
      description: Store up to 1,000 records in one transaction. An invalid record
        blocks no other.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncPush'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPushResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_request, clock_skew
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated, token_not_valid, user_not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        serverTime:
          type: string
          format: date-time
        retryAfterSeconds:
          type: integer
      required:
      - code
      - detail
    AuthSession:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    BookCategory:
      enum:
      - textbook
      - jlpt
      - grammar
      - exam203
      - jtest
      - daily
      type: string
    BookPlan:
      type: object
      properties:
        bookId:
          type: string
          maxLength: 200
        targetDate:
          type: string
          format: date
          nullable: true
        startLesson:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        skipsKnownWords:
          type: boolean
      required:
      - bookId
      - skipsKnownWords
      - startLesson
      - targetDate
    Card:
      type: object
      properties:
        wordId:
          type: string
          maxLength: 200
        bookId:
          type: string
          nullable: true
          maxLength: 200
        isCustom:
          type: boolean
        stage:
          type: integer
          maximum: 8
          minimum: 0
        dueAt:
          type: string
          format: date-time
        correctCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        wrongCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        state:
          $ref: '#/components/schemas/CardState'
        lastAnsweredAt:
          type: string
          format: date-time
          nullable: true
        introducedOn:
          type: string
          format: date
          nullable: true
        inWrongList:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - bookId
      - correctCount
      - dueAt
      - inWrongList
      - introducedOn
      - isCustom
      - lastAnsweredAt
      - stage
      - state
      - updatedAt
      - wordId
      - wrongCount
    CardState:
      enum:
      - new
      - learning
      - review
      - mastered
      type: string
    ChallengeScore:
      type: object
      properties:
        id:
          type: string
          format: uuid
        score:
          type: integer
          maximum: 150
          minimum: 0
        at:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - at
      - id
      - score
      - updatedAt
    CustomWord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          nullable: true
          description: Ignored in a push.
          maxLength: 200
        kanji:
          type: string
          nullable: true
          maxLength: 40
        kana:
          oneOf:
          - type: string
            maxLength: 40
            pattern: ^[\u3041-\u3096\u309d\u309e\u30a1-\u30fa\u30fc\u30fd\u30fe\u30fb]+$
          - type: string
            maxLength: 0
        meaningZh:
          type: string
          maxLength: 200
        note:
          type: string
          nullable: true
          maxLength: 500
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          description: A deleted word is stored without its text.
      required:
      - createdAt
      - deleted
      - id
      - kana
      - kanji
      - meaningZh
      - note
      - updatedAt
      - userId
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        productId:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        source:
          $ref: '#/components/schemas/EntitlementSource'
      required:
      - expiresAt
      - premium
      - productId
      - source
    EntitlementSource:
      enum:
      - store
      type: string
    FocusSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        plannedMin:
          type: integer
          maximum: 120
          minimum: 1
        actualMin:
          type: integer
          maximum: 2147483647
          minimum: 0
        completed:
          type: boolean
        noise:
          $ref: '#/components/schemas/Noise'
        updatedAt:
          type: string
          format: date-time
      required:
      - actualMin
      - completed
      - id
      - noise
      - plannedMin
      - startedAt
      - updatedAt
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    JlptLevel:
      enum:
      - N5
      - N4
      - N3
      - N2
      - N1
      type: string
    Leaderboard:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        currentUserEntry:
          allOf:
          - $ref: '#/components/schemas/LeaderboardEntry'
          nullable: true
      required:
      - currentUserEntry
      - entries
    LeaderboardEntry:
      type: object
      properties:
        rank:
          type: integer
        nickname:
          type: string
        score:
          type: integer
        isCurrentUser:
          type: boolean
      required:
      - isCurrentUser
      - nickname
      - rank
      - score
    LoginCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    LoginCodeSent:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    LoginCodeVerification:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Noise:
      enum:
      - none
      - rain
      - cafe
      - forest
      - waves
      type: string
    Paper:
      type: object
      properties:
        id:
          type: string
          maxLength: 50
        title:
          type: string
          maxLength: 60
        kind:
          $ref: '#/components/schemas/PaperKind'
        level:
          $ref: '#/components/schemas/JlptLevel'
        year:
          type: integer
          maximum: 2100
          minimum: 1984
          title: Exam year
        month:
          type: integer
          maximum: 12
          minimum: 1
          title: Exam month
        premium:
          type: boolean
        sections:
          type: array
          items:
            $ref: '#/components/schemas/PaperSection'
          maxItems: 10
          minItems: 1
      required:
      - id
      - kind
      - level
      - month
      - premium
      - sections
      - title
      - year
    PaperAttempt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        paperId:
          type: string
          maxLength: 200
        answers:
          type: object
          additionalProperties:
            type: integer
            maximum: 3
            minimum: 0
            nullable: true
          description: The index of the chosen option, by question id.
        sectionScores:
          type: object
          additionalProperties:
            type: integer
            maximum: 2147483647
            minimum: 0
          description: The score, by section name.
        sectionIndex:
          type: integer
          maximum: 2147483647
          minimum: 0
        sectionStartedAt:
          type: string
          format: date-time
          nullable: true
        startedAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - answers
      - id
      - paperId
      - sectionIndex
      - sectionScores
      - sectionStartedAt
      - startedAt
      - submittedAt
      - updatedAt
    PaperKind:
      enum:
      - past
      - practice
      type: string
    PaperQuestion:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        passage:
          type: string
          nullable: true
          maxLength: 5000
        stem:
          type: string
          maxLength: 1000
        options:
          type: array
          items:
            type: string
            maxLength: 300
          maxItems: 4
          minItems: 4
        answerIndex:
          type: integer
          maximum: 3
          minimum: 0
        explanation:
          type: string
          maxLength: 2000
      required:
      - answerIndex
      - explanation
      - id
      - options
      - passage
      - stem
    PaperSection:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
        timeMin:
          type: integer
          maximum: 180
          minimum: 1
        questions:
          type: array
          items:
            $ref: '#/components/schemas/PaperQuestion'
          minItems: 1
      required:
      - name
      - questions
      - timeMin
    PaperSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        kind:
          $ref: '#/components/schemas/PaperKind'
        level:
          $ref: '#/components/schemas/JlptLevel'
        year:
          type: integer
        month:
          type: integer
        premium:
          type: boolean
        questionCount:
          type: integer
        timeMin:
          type: integer
      required:
      - id
      - kind
      - level
      - month
      - premium
      - questionCount
      - timeMin
      - title
      - year
    PomodoroSettings:
      type: object
      properties:
        focusMin:
          type: integer
          maximum: 120
          minimum: 1
        shortBreakMin:
          type: integer
          maximum: 120
          minimum: 1
        longBreakMin:
          type: integer
          maximum: 120
          minimum: 1
        roundsToLong:
          type: integer
          maximum: 12
          minimum: 1
      required:
      - focusMin
      - longBreakMin
      - roundsToLong
      - shortBreakMin
    ReceiptResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ReceiptStatus'
      required:
      - status
    ReceiptStatus:
      enum:
      - pending
      - verified
      - rejected
      type: string
    ReceiptSubmission:
      type: object
      properties:
        receipt:
          type: string
          maxLength: 200000
      required:
      - receipt
    RecordType:
      enum:
      - cards
      - customWords
      - studyLogs
      - focusSessions
      - challengeScores
      - paperAttempts
      - settings
      type: string
    RejectedRecord:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          nullable: true
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
      - id
      - recordType
    StudyKind:
      enum:
      - study
      - listen
      - match
      - spell
      - challenge
      - paper
      type: string
    StudyLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        kind:
          $ref: '#/components/schemas/StudyKind'
        newCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        reviewCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        correct:
          type: integer
          maximum: 2147483647
          minimum: 0
        total:
          type: integer
          maximum: 2147483647
          minimum: 0
        minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        durationSeconds:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedAt:
          type: string
          format: date-time
      required:
      - correct
      - date
      - durationSeconds
      - id
      - kind
      - minutes
      - newCount
      - reviewCount
      - total
      - updatedAt
    SyncPull:
      type: object
      properties:
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
        customWords:
          type: array
          items:
            $ref: '#/components/schemas/CustomWord'
        studyLogs:
          type: array
          items:
            $ref: '#/components/schemas/StudyLog'
        focusSessions:
          type: array
          items:
            $ref: '#/components/schemas/FocusSession'
        challengeScores:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeScore'
        paperAttempts:
          type: array
          items:
            $ref: '#/components/schemas/PaperAttempt'
        settings:
          allOf:
          - $ref: '#/components/schemas/UserSettings'
          nullable: true
        cursor:
          type: integer
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
      - cards
      - challengeScores
      - cursor
      - customWords
      - focusSessions
      - hasMore
      - paperAttempts
      - serverTime
      - settings
      - studyLogs
    SyncPush:
      type: object
      properties:
        clientId:
          type: string
          description: The WebSocket that authenticated with this id is not notified
            of the push.
          maxLength: 100
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
        customWords:
          type: array
          items:
            $ref: '#/components/schemas/CustomWord'
        studyLogs:
          type: array
          items:
            $ref: '#/components/schemas/StudyLog'
        focusSessions:
          type: array
          items:
            $ref: '#/components/schemas/FocusSession'
        challengeScores:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeScore'
        paperAttempts:
          type: array
          items:
            $ref: '#/components/schemas/PaperAttempt'
        settings:
          $ref: '#/components/schemas/UserSettings'
    SyncPushResult:
      type: object
      properties:
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
        serverTime:
          type: string
          format: date-time
      required:
      - rejectedRecords
      - serverTime
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TokenRefresh:
      type: object
      properties:
        refreshToken:
          type: string
      required:
      - refreshToken
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - id
    UserSettings:
      type: object
      properties:
        activeBookId:
          type: string
          nullable: true
          maxLength: 200
        dailyNewGoal:
          type: integer
          maximum: 200
          minimum: 5
        speechRate:
          type: number
          format: double
          maximum: 1.5
          minimum: 0.5
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        pomodoro:
          $ref: '#/components/schemas/PomodoroSettings'
        nickname:
          type: string
          description: An empty string selects the default nickname.
          maxLength: 20
        bookPlans:
          type: array
          items:
            $ref: '#/components/schemas/BookPlan'
          maxItems: 200
        updatedAt:
          type: string
          format: date-time
      required:
      - activeBookId
      - dailyNewGoal
      - nickname
      - pomodoro
      - reminderTime
      - speechRate
      - updatedAt
    Word:
      type: object
      properties:
        id:
          type: string
        bookId:
          type: string
        kanji:
          type: string
          nullable: true
        kana:
          type: string
        meaningZh:
          type: string
        pos:
          type: string
        exampleJa:
          type: string
          nullable: true
        exampleZh:
          type: string
          nullable: true
        order:
          type: integer
          description: Position in the book, from 1.
        lesson:
          type: integer
          nullable: true
        pitchAccent:
          type: integer
          nullable: true
        searchKey:
          type: string
          nullable: true
          description: '`kanji` in Simplified characters.'
      required:
      - bookId
      - exampleJa
      - exampleZh
      - id
      - kana
      - kanji
      - lesson
      - meaningZh
      - order
      - pitchAccent
      - pos
      - searchKey
    WordBook:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        category:
          $ref: '#/components/schemas/BookCategory'
        series:
          type: string
          nullable: true
        level:
          type: string
          nullable: true
        wordCount:
          type: integer
        premium:
          type: boolean
        version:
          type: integer
        description:
          type: string
        attribution:
          type: string
      required:
      - attribution
      - category
      - description
      - id
      - level
      - premium
      - series
      - title
      - version
      - wordCount
    WordPage:
      type: object
      properties:
        version:
          type: integer
        page:
          type: integer
        pageCount:
          type: integer
        words:
          type: array
          items:
            $ref: '#/components/schemas/Word'
      required:
      - page
      - pageCount
      - version
      - words
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
