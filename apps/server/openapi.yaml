openapi: 3.0.3
info:
  title: Kotoha API
  version: 1.0.0
  description: Content, accounts and sync for the Kotoha app.
paths:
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
      security:
      - {}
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
      - {}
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
  /paper-catalog:
    get:
      operationId: getPaperCatalog
      description: Return every paper without its questions, from N5 to N1 and newest
        first.
      tags:
      - paper-catalog
      security:
      - {}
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
    BookCategory:
      type: string
      enum:
      - textbook
      - jlpt
      - grammar
      - exam203
      - jtest
      - daily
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
      type: string
      enum:
      - store
    JlptLevel:
      type: string
      enum:
      - N5
      - N4
      - N3
      - N2
      - N1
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
    PaperKind:
      type: string
      enum:
      - past
      - practice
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
    ReceiptResult:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ReceiptStatus'
      required:
      - status
    ReceiptStatus:
      type: string
      enum:
      - pending
      - verified
      - rejected
    ReceiptSubmission:
      type: object
      properties:
        receipt:
          type: string
          maxLength: 200000
      required:
      - receipt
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
