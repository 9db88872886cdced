openapi: 3.0.3
info:
  title: Hushlet API
  version: 1.0.0
paths:
  /assistant:
    post:
      operationId: askAssistant
      description: Answers one question. Neither the request nor the reply is stored
        or logged.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssistantRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantReply'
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
  /attribution:
    post:
      operationId: reportInstall
      description: Adds one to today's install count for the platform and campaign.
      tags:
      - attribution
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InstallReport'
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
  /health:
    get:
      operationId: getHealth
      description: Reports whether the server can reach its database.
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
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AssistantReply:
      type: object
      properties:
        text:
          type: string
          description: Markdown.
      required:
      - text
    AssistantRequest:
      type: object
      description: A question with the only diary data that leaves the phone.
      properties:
        question:
          type: string
          maxLength: 2000
        ageWeeks:
          type: integer
          maximum: 1000
          minimum: 0
        summary:
          $ref: '#/components/schemas/DiarySummary'
      required:
      - ageWeeks
      - question
      - summary
    DiarySummary:
      type: object
      description: Numbers from the 7 days that end today.
      properties:
        sleepHoursPerDay:
          type: array
          items:
            type: number
            format: double
            maximum: 25
            minimum: 0
            nullable: true
          description: Oldest day first; null for an unlogged day. A clock change
            makes a 25-hour day.
          maxItems: 7
          minItems: 7
        feedCount:
          type: integer
          maximum: 1000
          minimum: 0
          description: 7-day total.
        diaperCount:
          type: integer
          maximum: 1000
          minimum: 0
          description: 7-day total.
        lastTempC:
          type: number
          format: double
          maximum: 43
          minimum: 34
          nullable: true
          description: Null with no reading in the 7 days.
      required:
      - diaperCount
      - feedCount
      - lastTempC
      - sleepHoursPerDay
    Error:
      type: object
      properties:
        code:
          type: string
          description: Machine-readable cause, such as `throttled`.
        detail:
          type: string
        validation:
          type: object
          additionalProperties: {}
          description: Messages per request field, when `code` is `invalid`.
      required:
      - code
      - detail
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    InstallReport:
      type: object
      description: The campaign that led to one install. It carries no device or user
        identifier.
      properties:
        platform:
          $ref: '#/components/schemas/PlatformEnum'
        campaign:
          type: string
          description: '`<source>/<campaign>`, or `organic` when no ad led to the
            install.'
          maxLength: 200
      required:
      - campaign
      - platform
    PlatformEnum:
      enum:
      - android
      - ios
      type: string
      description: |-
        * `android` - Android
        * `ios` - iOS
