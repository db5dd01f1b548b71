openapi: 3.0.3
info:
  title: Moonquill API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      description: Get the account with its balance.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    patch:
      operationId: updateAccount
      description: Change the narration settings.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountSettingsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteAccount
      description: End every session and delete all of the account's data.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/code:
    post:
      operationId: sendCode
      description: Mail a sign-in code. Known and unknown addresses get the same response.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`, `resend_throttled`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`mail_unavailable`, `service_unavailable`'
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Issue a token with a full lifetime for the same session.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/sign-out:
    post:
      operationId: signOut
      description: End this token's session.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a code for a token, creating the account on first use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`, `code_invalid`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`, `too_many_attempts`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /billing/products:
    get:
      operationId: listProducts
      description: List the packs and the subscription. Prices come from the store.
      tags:
      - billing
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Product'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /billing/verify:
    post:
      operationId: verifyReceipt
      description: Credit a store receipt. A repeat changes nothing.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`, `receipt_invalid`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`receipt_already_used`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`billing_unavailable`, `service_unavailable`'
  /books:
    get:
      operationId: listBooks
      description: List the books, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - books
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    post:
      operationId: createBook
      description: Reserve credits and queue the book. A repeat returns the same book
        with 200.
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBookRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`insufficient_credits`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`flagged`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /books/{bookId}:
    get:
      operationId: getBook
      description: Get one book.
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    patch:
      operationId: renameBook
      description: Change a book's title.
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBookTitleRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`flagged`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteBook
      description: Delete a book. An unfinished one is stopped and refunded.
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /books/{bookId}/pages:
    get:
      operationId: listPages
      description: List a ready book's pages with expiring media URLs.
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Page'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`book_not_ready`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /books/{bookId}/retry:
    post:
      operationId: retryBook
      description: Reserve a failed book's refunded credits again and queue it.
      parameters:
      - in: path
        name: bookId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`insufficient_credits`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`book_not_failed`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /cast:
    get:
      operationId: listCast
      description: List the cast, oldest first.
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CastMember'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    post:
      operationId: createCastMember
      description: Add a member and request their portrait. Repeating an `id` returns
        200.
      tags:
      - cast
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCastMemberRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`cast_limit`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`flagged`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /cast/{memberId}:
    get:
      operationId: getCastMember
      description: Get one member.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    patch:
      operationId: updateCastMember
      description: Change a member, and redraw their portrait if it is affected.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateCastMemberRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`flagged`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteCastMember
      description: Delete a member with their photo and portrait. Books keep their
        images.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /cast/{memberId}/appearance-options:
    get:
      operationId: listAppearanceOptions
      description: List the swatches that apply to a member.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AppearanceOption'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /cast/{memberId}/photo:
    post:
      operationId: uploadPhoto
      description: Replace a member's photo and request a new portrait.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`, `photo_invalid`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: removePhoto
      description: Delete a member's photo. Their appearance and portrait stay as
        they are.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /cast/{memberId}/portrait:
    post:
      operationId: redrawPortrait
      description: Request a member's portrait again.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cast
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CastMember'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /credits/transactions:
    get:
      operationId: listTransactions
      description: List the credit history, one entry for each event, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - credits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCreditTransactionList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: checkHealth
      description: Report that the API is reachable. HEAD works too.
      tags:
      - health
      responses:
        '204':
          description: No response body
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /outline:
    post:
      operationId: createOutline
      description: Propose an outline for an idea, at no cost.
      tags:
      - outline
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeaRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outline'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`flagged`, `language_unsupported`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /outline/{requestId}/regenerate:
    post:
      operationId: regenerateOutline
      description: Replace the outline with a different one.
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - outline
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outline'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`regeneration_limit`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /transcribe:
    post:
      operationId: transcribeIdea
      description: Transcribe a recording, which is not kept.
      tags:
      - transcribe
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`, `audio_invalid`, `audio_too_long`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`no_speech`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /voices:
    get:
      operationId: listVoices
      description: List the narration voices.
      tags:
      - voices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Voice'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
components:
  schemas:
    Appearance:
      type: object
      description: A pet uses `species` and `coatColor`. A person, of species `human`,
        uses the rest.
      properties:
        species:
          type: string
        coatColor:
          enum:
          - white
          - cream
          - golden
          - ginger
          - brown
          - grey
          - black
          - yellow
          - red
          - pink
          - purple
          - blue
          - green
          - null
          type: string
          x-spec-enum-id: db12ad943ac15c06
          nullable: true
        skinTone:
          enum:
          - porcelain
          - peach
          - golden
          - olive
          - tan
          - brown
          - umber
          - deep
          type: string
          x-spec-enum-id: 8ba5d6c4ea31f94a
        hairStyle:
          enum:
          - short
          - crop
          - spiky
          - curls
          - afro
          - puffs
          - locs
          - braids
          - pigtails
          - ponytail
          - bun
          - bob
          - long
          - bald
          - hijab
          type: string
          x-spec-enum-id: 67326ee5c4ef032a
        hairColor:
          enum:
          - black
          - brown
          - chestnut
          - auburn
          - ginger
          - blond
          - grey
          - white
          type: string
          x-spec-enum-id: 39fa1b9e7f0d3ab6
        outfit:
          enum:
          - jumper
          - t_shirt
          - raincoat
          - dress
          - dungarees
          - cardigan
          - pyjamas
          type: string
          x-spec-enum-id: e758e4237b0eb4b8
        outfitColor:
          enum:
          - yellow
          - orange
          - red
          - pink
          - purple
          - blue
          - teal
          - green
          type: string
          x-spec-enum-id: d905d67a480077e2
        hasGlasses:
          type: boolean
        hasBeard:
          type: boolean
        hasFreckles:
          type: boolean
        hasWheelchair:
          type: boolean
      required:
      - coatColor
      - hairColor
      - hairStyle
      - hasBeard
      - hasFreckles
      - hasGlasses
      - hasWheelchair
      - outfit
      - outfitColor
      - skinTone
      - species
    AppearanceChangesRequest:
      type: object
      description: The fields that the parent sets. Later photos and notes do not
        overwrite them.
      properties:
        species:
          enum:
          - dog
          - cat
          - rabbit
          - hamster
          - guinea_pig
          - mouse
          - bird
          - parrot
          - fish
          - turtle
          - lizard
          - snake
          - horse
          - chicken
          type: string
          x-spec-enum-id: e87c933a0db19d80
        coatColor:
          enum:
          - white
          - cream
          - golden
          - ginger
          - brown
          - grey
          - black
          - yellow
          - red
          - pink
          - purple
          - blue
          - green
          - null
          type: string
          x-spec-enum-id: db12ad943ac15c06
          nullable: true
        skinTone:
          enum:
          - porcelain
          - peach
          - golden
          - olive
          - tan
          - brown
          - umber
          - deep
          type: string
          x-spec-enum-id: 8ba5d6c4ea31f94a
        hairStyle:
          enum:
          - short
          - crop
          - spiky
          - curls
          - afro
          - puffs
          - locs
          - braids
          - pigtails
          - ponytail
          - bun
          - bob
          - long
          - bald
          - hijab
          type: string
          x-spec-enum-id: 67326ee5c4ef032a
        hairColor:
          enum:
          - black
          - brown
          - chestnut
          - auburn
          - ginger
          - blond
          - grey
          - white
          type: string
          x-spec-enum-id: 39fa1b9e7f0d3ab6
        outfit:
          enum:
          - jumper
          - t_shirt
          - raincoat
          - dress
          - dungarees
          - cardigan
          - pyjamas
          type: string
          x-spec-enum-id: e758e4237b0eb4b8
        outfitColor:
          enum:
          - yellow
          - orange
          - red
          - pink
          - purple
          - blue
          - teal
          - green
          type: string
          x-spec-enum-id: d905d67a480077e2
        hasGlasses:
          type: boolean
        hasBeard:
          type: boolean
        hasFreckles:
          type: boolean
        hasWheelchair:
          type: boolean
    AppearanceChoice:
      type: object
      properties:
        value:
          type: string
        color:
          type: string
          nullable: true
        previewUrl:
          type: string
          format: uri
          nullable: true
      required:
      - color
      - previewUrl
      - value
    AppearanceOption:
      type: object
      properties:
        field:
          type: string
          description: A property name of Appearance.
        choices:
          type: array
          items:
            $ref: '#/components/schemas/AppearanceChoice'
      required:
      - choices
      - field
    Book:
      type: object
      properties:
        id:
          type: string
          format: uuid
        requestId:
          type: string
          format: uuid
        title:
          type: string
        heroName:
          type: string
        coverId:
          type: string
          format: uuid
          nullable: true
        coverUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
        coverThumbnailUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
        targetAge:
          type: integer
        status:
          enum:
          - queued
          - generating
          - ready
          - failed
          type: string
          x-spec-enum-id: a4b10fd0e5ba0bf2
        pagesDone:
          type: integer
        pageCount:
          type: integer
        creditCost:
          type: integer
        errorCode:
          enum:
          - writing_failed
          - illustration_failed
          - narration_failed
          - storage_failed
          - timed_out
          - null
          type: string
          x-spec-enum-id: dbe1610a91e8310f
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - coverId
      - coverThumbnailUrl
      - coverUrl
      - createdAt
      - creditCost
      - errorCode
      - heroName
      - id
      - pageCount
      - pagesDone
      - requestId
      - status
      - targetAge
      - title
    CastMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          enum:
          - child
          - sibling
          - parent
          - grandparent
          - pet
          - other
          type: string
          x-spec-enum-id: b30c67efe99f5cdb
        age:
          type: integer
          nullable: true
        pronouns:
          enum:
          - she
          - he
          - they
          type: string
          x-spec-enum-id: 88257255b579f721
        appearanceNote:
          type: string
        appearance:
          $ref: '#/components/schemas/Appearance'
        photoUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
        referencePortraitUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
        portraitId:
          type: string
          format: uuid
          nullable: true
        portraitStatus:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
          x-spec-enum-id: cd1a78504ab19299
        isFaceMissing:
          type: boolean
          description: No face was found in the photo. Any PATCH with `appearance`
            clears it.
        canBeHero:
          type: boolean
        defaultPageCount:
          type: integer
          nullable: true
        minPageCount:
          type: integer
          nullable: true
        maxPageCount:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - age
      - appearance
      - appearanceNote
      - canBeHero
      - createdAt
      - defaultPageCount
      - id
      - isFaceMissing
      - maxPageCount
      - minPageCount
      - name
      - photoUrl
      - portraitId
      - portraitStatus
      - pronouns
      - referencePortraitUrl
      - role
    CreateBookRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        requestId:
          type: string
          format: uuid
        setting:
          type: string
          minLength: 1
          maxLength: 200
        characters:
          type: array
          items:
            $ref: '#/components/schemas/EditedCharacterRequest'
          maxItems: 8
          minItems: 1
        pageCount:
          type: integer
      required:
      - characters
      - requestId
      - setting
      - title
    CreateCastMemberRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        role:
          enum:
          - child
          - sibling
          - parent
          - grandparent
          - pet
          - other
          type: string
          x-spec-enum-id: b30c67efe99f5cdb
        age:
          type: integer
          nullable: true
        pronouns:
          enum:
          - she
          - he
          - they
          type: string
          x-spec-enum-id: 88257255b579f721
        appearanceNote:
          type: string
          maxLength: 200
        id:
          type: string
          format: uuid
          description: Makes the request safe to repeat.
      required:
      - name
      - role
    CreditTransaction:
      type: object
      description: One event. `description` is a product id or a book's title, empty
        once that is deleted.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        delta:
          type: integer
          readOnly: true
        kind:
          enum:
          - signup_grant
          - pack
          - subscription_grant
          - book_reserve
          - book_refund
          type: string
          x-spec-enum-id: ab5374118e641e9b
          readOnly: true
        refId:
          type: string
          readOnly: true
          nullable: true
        description:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - delta
      - description
      - id
      - kind
      - refId
    EditedCharacterRequest:
      type: object
      description: '`key` is the proposed character''s, and is absent for a character
        that the parent added.'
      properties:
        key:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 30
        description:
          type: string
          default: ''
          maxLength: 200
        castId:
          type: string
          format: uuid
          nullable: true
      required:
      - name
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    IdeaRequest:
      type: object
      properties:
        ideaText:
          type: string
          minLength: 3
          maxLength: 1000
        childId:
          type: string
          format: uuid
        castIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        pageCount:
          type: integer
      required:
      - childId
      - ideaText
    LengthOption:
      type: object
      properties:
        pageCount:
          type: integer
        creditCost:
          type: integer
      required:
      - creditCost
      - pageCount
    Outline:
      type: object
      properties:
        pageCount:
          type: integer
        creditCost:
          type: integer
        requestId:
          type: string
          format: uuid
        title:
          type: string
        setting:
          type: string
        characters:
          type: array
          items:
            $ref: '#/components/schemas/OutlineCharacter'
        coverUrl:
          type: string
          format: uri
        lengthOptions:
          type: array
          items:
            $ref: '#/components/schemas/LengthOption'
        remainingRegenerationCount:
          type: integer
      required:
      - characters
      - coverUrl
      - creditCost
      - lengthOptions
      - pageCount
      - remainingRegenerationCount
      - requestId
      - setting
      - title
    OutlineCharacter:
      type: object
      properties:
        key:
          type: string
          nullable: true
        name:
          type: string
        description:
          type: string
        castId:
          type: string
          format: uuid
          nullable: true
        isHero:
          type: boolean
        portraitUrl:
          type: string
          format: uri
          nullable: true
      required:
      - castId
      - description
      - isHero
      - key
      - name
      - portraitUrl
    Page:
      type: object
      properties:
        index:
          type: integer
        text:
          type: string
        imageUrl:
          type: string
          format: uri
          readOnly: true
        landscapeImageUrl:
          type: string
          format: uri
          readOnly: true
        audioUrl:
          type: string
          format: uri
          readOnly: true
          nullable: true
        audioDurationMs:
          type: integer
          nullable: true
        wordTimings:
          type: array
          items:
            $ref: '#/components/schemas/WordTiming'
          description: One for each whitespace-separated word; empty with no audio.
      required:
      - audioDurationMs
      - audioUrl
      - imageUrl
      - index
      - landscapeImageUrl
      - text
      - wordTimings
    PaginatedBookList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Book'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCreditTransactionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CreditTransaction'
        next:
          type: string
          format: uri
          nullable: true
    PatchedAccountSettingsRequest:
      type: object
      properties:
        voiceId:
          enum:
          - willow
          - robin
          - ash
          type: string
          x-spec-enum-id: 9574e7b14296cf1b
        narrationSpeed:
          type: number
          format: double
          description: One of (0.8, 1.0, 1.2).
    PatchedBookTitleRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
    PatchedUpdateCastMemberRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        role:
          enum:
          - child
          - sibling
          - parent
          - grandparent
          - pet
          - other
          type: string
          x-spec-enum-id: b30c67efe99f5cdb
        age:
          type: integer
          nullable: true
        pronouns:
          enum:
          - she
          - he
          - they
          type: string
          x-spec-enum-id: 88257255b579f721
        appearanceNote:
          type: string
          maxLength: 200
        appearance:
          $ref: '#/components/schemas/AppearanceChangesRequest'
    PhotoRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    Product:
      type: object
      properties:
        id:
          type: string
        kind:
          enum:
          - pack
          - subscription
          type: string
          x-spec-enum-id: 3ddeb0cc93657605
        creditCount:
          type: integer
      required:
      - creditCount
      - id
      - kind
    ReceiptRequest:
      type: object
      properties:
        platform:
          type: string
          minLength: 1
          maxLength: 20
        productId:
          enum:
          - pack_30
          - pack_80
          - pack_200
          - monthly_120
          type: string
          x-spec-enum-id: 79a91bf72b697d0e
        receipt:
          type: string
          minLength: 1
      required:
      - platform
      - productId
      - receipt
    RecordingRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
      required:
      - audio
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignIn:
      type: object
      properties:
        token:
          type: string
        isNew:
          type: boolean
        accountId:
          type: string
          format: uuid
      required:
      - accountId
      - isNew
      - token
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Transcript:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        createdAt:
          type: string
          format: date-time
        creditBalance:
          type: integer
        subscriptionCreditBalance:
          type: integer
        subscriptionStatus:
          enum:
          - none
          - active
          - grace
          - expired
          type: string
          x-spec-enum-id: c64639e8ee8c8d2c
        subscriptionRenewsAt:
          type: string
          format: date-time
          nullable: true
        voiceId:
          type: string
        narrationSpeed:
          type: number
          format: double
        bookCount:
          type: integer
        creditsPerPage:
          type: integer
          readOnly: true
      required:
      - bookCount
      - createdAt
      - creditBalance
      - creditsPerPage
      - email
      - id
      - narrationSpeed
      - subscriptionCreditBalance
      - subscriptionRenewsAt
      - subscriptionStatus
      - voiceId
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
    Voice:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        sampleUrl:
          type: string
          format: uri
          readOnly: true
      required:
      - description
      - id
      - name
      - sampleUrl
    WordTiming:
      type: object
      properties:
        startMs:
          type: integer
        endMs:
          type: integer
      required:
      - endMs
      - startMs
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
