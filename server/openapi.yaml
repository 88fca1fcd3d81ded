openapi: 3.0.3
info:
  title: Afterword API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAccount
      description: Stops the account's jobs and removes its rows, files and tokens.
      tags:
      - account
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/settings:
    put:
      operationId: updateSettings
      description: Applies the settings that are sent. The last write wins per setting.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettingsChange'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/code:
    post:
      operationId: requestCode
      description: Mails a six-digit sign-in code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Issues a new token pair. Safe to repeat with the same refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes every token of one sign-in. Safe to repeat.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshToken'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a sign-in code for tokens. With a device id, that guest's
        data moves to the account.
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
          format: uuid
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /billing/receipts:
    post:
      operationId: redeemReceipt
      description: Grants Pro until the subscription expires, if the store confirms
        the receipt.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Receipt'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs:
    post:
      operationId: createBrief
      description: Processes a recording, a document or photos. A follow-up meeting
        joins an existing brief.
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BriefRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}:
    get:
      operationId: getBrief
      description: A brief and the status of its latest job. After a merge only `targetBriefId`
        leads to the result.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BriefStatus'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: updateBrief
      description: Imports `snapshot` unless the server has the brief, then applies
        the fields that are sent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BriefChange'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Brief'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteBrief
      description: Deletes a brief with its tasks and media, and cancels its jobs.
        Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: sessionIds
        schema:
          type: string
          minLength: 1
        description: Comma-separated ids of the sessions that the user saw. Any other
          session moves to a new brief.
      tags:
      - briefs
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}/ask:
    post:
      operationId: askQuestion
      description: Answers from the brief's content alone. The answer's id is `jobId`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}/plan:
    post:
      operationId: planBriefTask
      description: Drafts the steps of one of a brief's tasks, in the brief's language.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BriefPlanRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}/redate:
    post:
      operationId: redateSession
      description: Changes a session's date and resolves its deadlines again, free
        of charge.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedateRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}/regenerate:
    post:
      operationId: regenerateBrief
      description: Rewrites a brief in plain language, or in another language.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegenerationRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /briefs/{id}/split:
    post:
      operationId: splitSession
      description: Moves a session into a brief of its own, free of charge.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - briefs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SplitRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /guest/receipt:
    post:
      operationId: confirmReceipt
      description: Confirms that the device has stored these results. A guest's records
        are purged after the last one.
      tags:
      - guest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestReceipt'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Checks PostgreSQL. Redis is left out, because the API keeps serving
        without it.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /jobs/{id}:
    get:
      operationId: getJob
      description: A job, and once it is ready the records that it changed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - jobs
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /languages:
    get:
      operationId: getLanguages
      description: The languages that this server can transcribe and write briefs
        in, downloads on first use included.
      tags:
      - languages
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailableLanguages'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sessions/{id}/audio:
    get:
      operationId: getAudio
      description: A session's audio as it was uploaded, or one byte range of it.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sessions/{id}/transcript:
    get:
      operationId: getTranscript
      description: A session's transcript, or a document's passages. It never changes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: getChanges
      description: One page of the briefs and tasks that changed after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The `since` of the previous page.
      tags:
      - sync
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tasks/{id}:
    put:
      operationId: updateTask
      description: Applies the fields that are sent. An unused id with a `text` creates
        a manual task.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskChange'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteTask
      description: Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tasks/{id}/plan:
    post:
      operationId: planTask
      description: Drafts the steps of a task, which need not have a brief.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskPlanRun'
        required: true
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /uploads:
    post:
      operationId: createUpload
      description: Creates an upload for a job, or for the audio of an imported session.
      parameters:
      - in: header
        name: Tus-Resumable
        schema:
          type: string
          enum:
          - 1.0.0
        required: true
      - in: header
        name: Upload-Length
        schema:
          type: integer
        required: true
      - in: header
        name: Upload-Metadata
        schema:
          type: string
        description: '`fileType`, and either `jobId` or `sessionId`.'
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '201':
          headers:
            Location:
              schema:
                type: string
              description: Ends in the mediaKey.
              required: true
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /uploads/{mediaKey}:
    patch:
      operationId: appendUploadChunk
      description: Stores the body at Upload-Offset, entirely or not at all.
      parameters:
      - in: header
        name: Tus-Resumable
        schema:
          type: string
          enum:
          - 1.0.0
        required: true
      - in: header
        name: Upload-Offset
        schema:
          type: integer
        required: true
      - in: path
        name: mediaKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/offset+octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '204':
          headers:
            Upload-Offset:
              schema:
                type: integer
              required: true
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    head:
      operationId: getUploadOffset
      description: Reports the offset at which the upload resumes.
      parameters:
      - in: header
        name: Tus-Resumable
        schema:
          type: string
          enum:
          - 1.0.0
        required: true
      - in: path
        name: mediaKey
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      - deviceId: []
      responses:
        '200':
          headers:
            Upload-Offset:
              schema:
                type: integer
              required: true
            Upload-Length:
              schema:
                type: integer
              required: true
          description: No response body
        4XX:
          description: No response body
        5XX:
          description: No response body
components:
  schemas:
    Account:
      type: object
      description: A user with their plan, quota and settings.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        plan:
          $ref: '#/components/schemas/Plan'
        proExpiresAt:
          type: string
          format: date-time
          nullable: true
        quota:
          $ref: '#/components/schemas/Quota'
        settings:
          $ref: '#/components/schemas/Settings'
      required:
      - email
      - id
      - plan
      - proExpiresAt
      - quota
      - settings
    AvailableLanguages:
      type: object
      properties:
        spoken:
          type: array
          items:
            $ref: '#/components/schemas/Language'
        output:
          type: array
          items:
            $ref: '#/components/schemas/Language'
      required:
      - output
      - spoken
    Brief:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/BriefKind'
        title:
          type: string
        isTitleEdited:
          type: boolean
        topicKey:
          type: string
        sourceLanguage:
          type: string
          pattern: ^[a-z]{2,4}(-[A-Za-z]{2,4})?$
        outputLanguage:
          type: string
          pattern: ^[a-z]{2,4}(-[A-Za-z]{2,4})?$
        unavailableLanguage:
          type: string
          nullable: true
          pattern: ^[a-z]{2,4}(-[A-Za-z]{2,4})?$
        plainLanguage:
          type: boolean
          readOnly: true
        showsOriginal:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          readOnly: true
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        content:
          $ref: '#/components/schemas/BriefContent'
        plainContent:
          allOf:
          - $ref: '#/components/schemas/BriefContent'
          nullable: true
        lineEdits:
          type: array
          items:
            $ref: '#/components/schemas/LineEdit'
        answers:
          type: array
          items:
            $ref: '#/components/schemas/QA'
      required:
      - answers
      - content
      - createdAt
      - id
      - isTitleEdited
      - kind
      - lineEdits
      - outputLanguage
      - plainContent
      - plainLanguage
      - revision
      - sessions
      - showsOriginal
      - sourceLanguage
      - title
      - topicKey
      - unavailableLanguage
      - updatedAt
    BriefChange:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 1000
        showsOriginal:
          type: boolean
        lineEdits:
          type: array
          items:
            $ref: '#/components/schemas/LineEdit'
        speakers:
          type: array
          items:
            $ref: '#/components/schemas/SpeakerChange'
        snapshot:
          $ref: '#/components/schemas/Snapshot'
      required:
      - updatedAt
    BriefContent:
      type: object
      properties:
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
        language:
          type: string
          pattern: ^[a-z]{2,4}(-[A-Za-z]{2,4})?$
        isPlainLanguage:
          type: boolean
        sourceVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        summary:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        keyPoints:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        followUps:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        keyNumbers:
          type: array
          items:
            $ref: '#/components/schemas/Line'
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/Line'
      required:
      - concerns
      - decisions
      - followUps
      - isPlainLanguage
      - keyNumbers
      - keyPoints
      - language
      - sourceVersion
      - summary
      - version
    BriefKind:
      enum:
      - meeting
      - document
      type: string
    BriefPlanRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        taskId:
          type: string
          format: uuid
        today:
          type: string
          format: date
      required:
      - jobId
      - taskId
      - today
    BriefRun:
      type: object
      description: Photos are sent as `pageTexts`, and every other source as the `mediaKey`
        of its upload.
      properties:
        jobId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date-time
        timeZone:
          type: string
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/BriefKind'
        sourceType:
          $ref: '#/components/schemas/SourceType'
        mediaKey:
          type: string
          format: uuid
        pageTexts:
          type: array
          items:
            type: string
        fileName:
          type: string
          nullable: true
          maxLength: 1000
        sourceLanguage:
          $ref: '#/components/schemas/SourceLanguage'
        outputLanguage:
          $ref: '#/components/schemas/Language'
        followUpBriefId:
          type: string
          format: uuid
          nullable: true
        knownNames:
          type: array
          items:
            type: string
            maxLength: 500
          maxItems: 100
      required:
      - id
      - jobId
      - kind
      - outputLanguage
      - recordedAt
      - sessionId
      - sourceLanguage
      - sourceType
      - timeZone
    BriefStatus:
      type: object
      description: The status is that of the brief's latest job. A job that fails
        leaves `brief` as it was.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/JobStatus'
        progress:
          type: number
          format: double
        errorCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ErrorCode'
          - $ref: '#/components/schemas/Null'
        targetBriefId:
          type: string
          format: uuid
          nullable: true
        brief:
          allOf:
          - $ref: '#/components/schemas/Brief'
          nullable: true
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
      required:
      - brief
      - errorCode
      - id
      - progress
      - status
      - targetBriefId
      - tasks
    ChangePage:
      type: object
      properties:
        briefs:
          type: array
          items:
            $ref: '#/components/schemas/Brief'
        deletedBriefIds:
          type: array
          items:
            type: string
            format: uuid
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        account:
          $ref: '#/components/schemas/Account'
        since:
          type: integer
        hasMore:
          type: boolean
        serverTime:
          type: string
          format: date-time
      required:
      - account
      - briefs
      - deletedBriefIds
      - hasMore
      - serverTime
      - since
      - tasks
    Citation:
      type: object
      properties:
        segmentId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
      required:
      - segmentId
      - sessionId
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    EditedFields:
      enum:
      - text
      - owner
      - dueDate
      type: string
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - invalid_request
      - unauthorized
      - not_found
      - method_not_allowed
      - conflict
      - deleted
      - request_too_large
      - range_not_satisfiable
      - throttled
      - server_error
      - service_unavailable
      - invalid_code
      - code_expired
      - too_many_attempts
      - quota_exceeded
      - invalid_receipt
      - unsupported_tus_version
      - offset_mismatch
      - too_many_uploads
      - upload_missing
      - file_too_large
      - unsupported_type
      - storage_full
      - no_speech
      - no_text
      - corrupt_file
      - audio_too_long
      - password_protected
      - legacy_format
      - too_many_pages
      - document_too_long
      - language_unavailable
      - nothing_to_simplify
      - result_expired
      - cancelled
      - processing_failed
      type: string
    FileType:
      enum:
      - aac
      - caf
      - m4a
      - mp3
      - wav
      - webm
      - pdf
      - docx
      - txt
      type: string
    GuestReceipt:
      type: object
      properties:
        jobIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
      required:
      - jobIds
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Job:
      type: object
      description: '`progress` runs from 0 to 1 within the current `status`.'
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/JobKind'
        briefId:
          type: string
          format: uuid
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        targetBriefId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/JobStatus'
        progress:
          type: number
          format: double
        errorCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ErrorCode'
          - $ref: '#/components/schemas/Null'
        durationSec:
          type: integer
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - briefId
      - durationSec
      - errorCode
      - id
      - kind
      - progress
      - status
      - targetBriefId
      - taskId
      - updatedAt
    JobKind:
      enum:
      - create
      - regenerate
      - ask
      - plan
      - split
      - redate
      type: string
    JobResult:
      type: object
      description: '`briefs` and `tasks` are empty until the job is ready.'
      properties:
        job:
          $ref: '#/components/schemas/Job'
        briefs:
          type: array
          items:
            $ref: '#/components/schemas/Brief'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - briefs
      - job
      - tasks
    JobStatus:
      enum:
      - queued
      - transcribing
      - briefing
      - ready
      - failed
      type: string
    Language:
      enum:
      - ar
      - az
      - bg
      - bn
      - bs
      - ca
      - cs
      - da
      - de
      - el
      - en
      - es
      - et
      - fa
      - fi
      - fr
      - gu
      - he
      - hi
      - hr
      - hu
      - id
      - is
      - it
      - ja
      - kn
      - ko
      - lt
      - lv
      - ml
      - ms
      - nl
      - pl
      - pt
      - ro
      - ru
      - sk
      - sl
      - sq
      - sr
      - sv
      - ta
      - te
      - th
      - tr
      - uk
      - vi
      - zh-Hans
      - zh-Hant
      type: string
    Line:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        text:
          type: string
        label:
          type: string
          nullable: true
        sourceText:
          type: string
        sourceLabel:
          type: string
          nullable: true
        segmentIds:
          type: array
          items:
            type: string
            format: uuid
        startMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        supersededBySessionId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - label
      - page
      - segmentIds
      - sessionId
      - sourceLabel
      - sourceText
      - startMs
      - supersededBySessionId
      - text
    LineEdit:
      type: object
      description: A null `text` removes the line.
      properties:
        lineId:
          type: string
          format: uuid
        text:
          type: string
          nullable: true
          maxLength: 20000
      required:
      - lineId
      - text
    'Null':
      enum:
      - null
    Plan:
      enum:
      - guest
      - free
      - pro
      type: string
    QA:
      type: object
      properties:
        id:
          type: string
          format: uuid
        question:
          type: string
        answer:
          type: string
        sourceAnswer:
          type: string
        isAnswerable:
          type: boolean
        citations:
          type: array
          items:
            $ref: '#/components/schemas/Citation'
        createdAt:
          type: string
          format: date-time
      required:
      - answer
      - citations
      - createdAt
      - id
      - isAnswerable
      - question
    QuestionRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        question:
          type: string
          maxLength: 2000
      required:
      - jobId
      - question
    Quota:
      type: object
      properties:
        runsUsed:
          type: integer
        limit:
          type: integer
          nullable: true
        resetsOn:
          type: string
          format: date
          nullable: true
      required:
      - limit
      - resetsOn
      - runsUsed
    Receipt:
      type: object
      properties:
        store:
          type: string
          maxLength: 32
        receipt:
          type: string
          maxLength: 200000
      required:
      - receipt
      - store
    RedateRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date-time
        timeZone:
          type: string
      required:
      - jobId
      - recordedAt
      - sessionId
      - timeZone
    RefreshToken:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2000
      required:
      - refreshToken
    RegenerationRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        plainLanguage:
          type: boolean
        outputLanguage:
          $ref: '#/components/schemas/Language'
      required:
      - jobId
    Segment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        speakerId:
          type: string
          format: uuid
          nullable: true
        startMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        endMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        isHeading:
          type: boolean
        text:
          type: string
        englishText:
          type: string
          nullable: true
      required:
      - endMs
      - englishText
      - id
      - isHeading
      - page
      - speakerId
      - startMs
      - text
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        sourceTitle:
          type: string
        sourceType:
          $ref: '#/components/schemas/SourceType'
        fileType:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FileType'
          - $ref: '#/components/schemas/Null'
        recordedAt:
          type: string
          format: date-time
        timeZone:
          type: string
        durationSec:
          type: integer
          maximum: 2147483647
          minimum: 0
        pageCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        language:
          type: string
          pattern: ^[a-z]{2,4}(-[A-Za-z]{2,4})?$
        mediaKey:
          type: string
          format: uuid
          nullable: true
        mergedAt:
          type: string
          format: date-time
          nullable: true
        speakers:
          type: array
          items:
            $ref: '#/components/schemas/Speaker'
      required:
      - durationSec
      - fileType
      - id
      - language
      - mediaKey
      - mergedAt
      - pageCount
      - recordedAt
      - sourceTitle
      - sourceType
      - speakers
      - timeZone
      - title
    Settings:
      type: object
      properties:
        uiLanguage:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Language'
          - $ref: '#/components/schemas/Null'
        briefLanguage:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Language'
          - $ref: '#/components/schemas/Null'
        displayName:
          type: string
          nullable: true
          maxLength: 500
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - briefLanguage
      - displayName
      - reminderTime
      - uiLanguage
    SettingsChange:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        uiLanguage:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Language'
          - $ref: '#/components/schemas/Null'
        briefLanguage:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Language'
          - $ref: '#/components/schemas/Null'
        displayName:
          type: string
          nullable: true
          maxLength: 500
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - updatedAt
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 32
      required:
      - code
      - email
    SignInResult:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2000
        accessToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - account
      - refreshToken
    Snapshot:
      type: object
      description: A brief as the API returned it, with the device's edits applied.
      properties:
        brief:
          $ref: '#/components/schemas/Brief'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        transcripts:
          type: array
          items:
            $ref: '#/components/schemas/Transcript'
      required:
      - brief
      - tasks
      - transcripts
    SourceLanguage:
      enum:
      - auto
      - ar
      - az
      - bg
      - bn
      - bs
      - ca
      - cs
      - da
      - de
      - el
      - en
      - es
      - et
      - fa
      - fi
      - fr
      - gu
      - he
      - hi
      - hr
      - hu
      - id
      - is
      - it
      - ja
      - kn
      - ko
      - lt
      - lv
      - ml
      - ms
      - nl
      - pl
      - pt
      - ro
      - ru
      - sk
      - sl
      - sq
      - sr
      - sv
      - ta
      - te
      - th
      - tr
      - uk
      - vi
      - zh-Hans
      - zh-Hant
      type: string
    SourceType:
      enum:
      - recording
      - audio
      - pdf
      - docx
      - txt
      - photo
      type: string
    Span:
      type: object
      description: '`start` and `end` count Unicode code points.'
      properties:
        kind:
          $ref: '#/components/schemas/SpanKind'
        segmentId:
          type: string
          format: uuid
        start:
          type: integer
          maximum: 2147483647
          minimum: 0
        end:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - end
      - kind
      - segmentId
      - start
    SpanKind:
      enum:
      - task
      - owner
      - deadline
      type: string
    Speaker:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          maximum: 2147483647
          minimum: 0
        name:
          type: string
          nullable: true
        isNameEdited:
          type: boolean
        isCurrentUser:
          type: boolean
      required:
      - id
      - isCurrentUser
      - isNameEdited
      - name
      - number
    SpeakerChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          nullable: true
          maxLength: 500
        isCurrentUser:
          type: boolean
      required:
      - id
      - isCurrentUser
      - name
    SplitRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        newBriefId:
          type: string
          format: uuid
      required:
      - jobId
      - newBriefId
      - sessionId
    Task:
      type: object
      description: '`text`, `owner` and `dueDate` are the user''s edit, else the value
        of the latest mention that gives one.'
      properties:
        id:
          type: string
          format: uuid
        briefId:
          type: string
          format: uuid
          nullable: true
        source:
          $ref: '#/components/schemas/TaskSource'
        text:
          type: string
        owner:
          type: string
          nullable: true
        ownerSpeakerId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
        deadlineExpression:
          type: string
          nullable: true
        editedFields:
          type: array
          items:
            $ref: '#/components/schemas/EditedFields'
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        plan:
          type: array
          items:
            type: string
          nullable: true
        sourcePlan:
          type: array
          items:
            type: string
          nullable: true
        mentions:
          type: array
          items:
            $ref: '#/components/schemas/TaskMention'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
          readOnly: true
        deleted:
          type: boolean
      required:
      - briefId
      - createdAt
      - deadlineExpression
      - deleted
      - done
      - doneAt
      - dueDate
      - editedFields
      - id
      - mentions
      - owner
      - ownerSpeakerId
      - plan
      - reminderTime
      - revision
      - source
      - text
      - updatedAt
    TaskChange:
      type: object
      properties:
        updatedAt:
          type: string
          format: date-time
        briefId:
          type: string
          format: uuid
          nullable: true
          description: Read on creation.
        text:
          type: string
          maxLength: 5000
        owner:
          type: string
          nullable: true
          maxLength: 500
        dueDate:
          type: string
          format: date
          nullable: true
        done:
          type: boolean
        doneAt:
          type: string
          format: date-time
          nullable: true
          description: Read with `done`.
        reminderTime:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        plan:
          type: array
          items:
            type: string
            maxLength: 5000
          nullable: true
          description: Read for a manual task, whose plan a guest's device holds.
          maxItems: 50
      required:
      - updatedAt
    TaskMention:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        text:
          type: string
        sourceText:
          type: string
        owner:
          type: string
          nullable: true
        ownerSpeakerId:
          type: string
          format: uuid
          nullable: true
        deadlineExpression:
          type: string
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
        segmentIds:
          type: array
          items:
            type: string
            format: uuid
        startMs:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        page:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        spans:
          type: array
          items:
            $ref: '#/components/schemas/Span'
      required:
      - deadlineExpression
      - dueDate
      - id
      - owner
      - ownerSpeakerId
      - page
      - segmentIds
      - sessionId
      - sourceText
      - spans
      - startMs
      - text
    TaskPlanRun:
      type: object
      properties:
        jobId:
          type: string
          format: uuid
        today:
          type: string
          format: date
        outputLanguage:
          $ref: '#/components/schemas/Language'
      required:
      - jobId
      - outputLanguage
      - today
    TaskSource:
      enum:
      - extracted
      - manual
      type: string
    TokenPair:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2000
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Transcript:
      type: object
      description: The segments of one session.
      properties:
        sessionId:
          type: string
          format: uuid
        segments:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
      required:
      - segments
      - sessionId
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    deviceId:
      type: apiKey
      in: header
      name: X-Device-Id
