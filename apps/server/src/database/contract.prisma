// use prisma-8

// Every row about a citizen cascades from User, so account deletion is one statement.
// Timestamps have no defaults because they come from the injected clock.
capabilities {
  +postgres15
  +postgresDriver
}

model User {
  id                Uuid               @id @onCreate(uuid(7))
  // The `sub` claim of access tokens.
  authUid           Uuid               @unique @onCreate(uuid())
  phone             String             @unique
  // Set only after confirmation by a code.
  email             String?
  displayName       String?
  plan              Plan               @default(free)
  proExpiresAt      DateTime?
  locale            String             @default("uk")
  createdAt         DateTime
  quotaPeriods      QuotaPeriod[]
  quotaReservations QuotaReservation[]
}

model Session {
  id                     Uuid     @id @onCreate(uuid())
  userId                 Uuid
  user                   User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  // Incremented by each refresh token rotation.
  generation             Int      @default(0)
  // The highest generation that the client is known to have received.
  acknowledgedGeneration Int      @default(0)
  createdAt              DateTime
  expiresAt              DateTime

  @@index([expiresAt])
}

model VerificationCode {
  // HMAC of the phone number (sign-in) or of the user id (email confirmation).
  subjectHash  String    @id
  codeHash     String
  expiresAt    DateTime
  failureCount Int       @default(0)
  lastFailedAt DateTime?

  @@index([expiresAt])
}

model QuotaPeriod {
  userId        Uuid
  user          User   @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  // YYYY-MM in Kyiv time.
  periodMonth   String
  questionsUsed Int

  @@id([userId, periodMonth])
}

model QuotaReservation {
  id          Uuid     @id @onCreate(uuid(7))
  userId      Uuid
  user        User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  periodMonth String
  // An expired reservation does not count, so a crashed server needs no cleanup to release it.
  expiresAt   DateTime
}

model Conversation {
  id           Uuid             @id @onCreate(uuid(7))
  userId       Uuid
  user         User             @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  title        String
  // Null until the user or the first answer determines it. The API reports null as `general`.
  category     Category?
  kind         ConversationKind
  messageCount Int              @default(0)
  createdAt    DateTime
  updatedAt    DateTime
  deletedAt    DateTime?
  messages     Message[]
  document     DocumentUpload?

  @@index([userId, updatedAt, id])
  @@index([deletedAt], where: sql`"deletedAt" IS NOT NULL`, name: "Conversation_deleted")
}

model Message {
  id             Uuid                 @id @onCreate(uuid(7))
  conversationId Uuid
  conversation   Conversation         @relation(fields: [conversationId], references: [id], onDelete: Cascade, index: false)
  // Copy of Conversation.userId that scopes idempotencyKey.
  userId         Uuid
  // Zero-based. An assistant message answers the message at `position - 1`.
  position       Int
  role           MessageRole
  status         MessageStatus
  text           String
  inputMode      InputMode
  createdAt      DateTime
  // The remaining columns apply to assistant messages.
  idempotencyKey String?
  // The QuotaReservation of the current attempt. It also fences off the result of an earlier attempt.
  reservationId  Uuid?
  // After this time, a pending message counts as failed.
  pendingUntil   DateTime?
  errorCode      String?
  outcome        Outcome?
  citations      Json(storage: jsonb) @default(json`[]`)
  immediateSteps String[]             @default([])
  guideIds       String[]             @default([])
  latencyMs      Int?
  rating         Rating?
  report         Report?

  @@unique([conversationId, position])
  @@index([userId, idempotencyKey], unique: true, where: sql`"idempotencyKey" IS NOT NULL`, name: "Message_idempotency")
  @@index([pendingUntil], where: sql`"pendingUntil" IS NOT NULL`, name: "Message_pending")
  @@index([createdAt], where: sql`role = 'assistant'`, name: "Message_statistics")
}

model Report {
  id           Uuid         @id @onCreate(uuid(7))
  messageId    Uuid         @unique
  message      Message      @relation(fields: [messageId], references: [id], onDelete: Cascade)
  reason       ReportReason
  comment      String?
  status       ReportStatus @default(open)
  // Shown under the answer in the user's chat, dated by reviewedAt.
  correction   String?
  reviewedById Uuid?
  reviewedBy   Operator?    @relation(fields: [reviewedById], references: [id])
  reviewedAt   DateTime?
  createdAt    DateTime

  @@index([status, createdAt])
}

model Subscription {
  id                   Uuid               @id @onCreate(uuid(7))
  userId               Uuid
  user                 User               @relation(fields: [userId], references: [id], onDelete: Cascade)
  store                Store
  // originalTransactionId in the App Store, purchaseToken in Google Play.
  storeSubscriptionId  String
  productId            String
  status               SubscriptionStatus
  isSandbox            Boolean            @default(false)
  // True while Google Play awaits the acknowledgement of the purchase.
  needsAcknowledgement Boolean            @default(false)
  // True once a later purchase names this one in linkedPurchaseToken.
  isSuperseded         Boolean            @default(false)
  expiresAt            DateTime
  lastVerifiedAt       DateTime
  createdAt            DateTime

  @@unique([store, storeSubscriptionId])
  @@index([status, lastVerifiedAt])
}

// Deduplicates notifications. It stores no payload, because a payload identifies a purchase.
model StoreNotification {
  store          Store
  notificationId String
  receivedAt     DateTime

  @@id([store, notificationId])
  @@index([receivedAt])
}

model DocumentUpload {
  id                 Uuid                  @id @onCreate(uuid(7))
  conversationId     Uuid                  @unique
  conversation       Conversation          @relation(fields: [conversationId], references: [id], onDelete: Cascade)
  // StoredFile keys in page order.
  pageKeys           String[]
  pageCount          Int
  analysisStatus     AnalysisStatus
  errorCode          String?
  // One-based numbers of the pages that caused `photo_unclear`.
  unclearPageNumbers Int[]                 @default([])
  // Sent with every follow-up question.
  ocrText            String?
  analysis           Json(storage: jsonb)?
  createdAt          DateTime
  analysedAt         DateTime?
  files              StoredFile[]

  @@index([analysisStatus, createdAt])
}

model StoredFile {
  key        Uuid           @id @onCreate(uuid())
  documentId Uuid
  document   DocumentUpload @relation(fields: [documentId], references: [id], onDelete: Cascade)
  ciphertext Bytes
  expiresAt  DateTime

  @@index([expiresAt])
}

model Lawyer {
  id                Uuid         @id @onCreate(uuid(7))
  fullName          String
  bio               String
  categories        Category[]
  city              String
  // Normalised city that filters compare.
  cityKey           String
  onlineConsult     Boolean
  languages         String[]
  yearsPractice     Int
  feeNote           String
  telegram          String?
  viber             String?
  whatsapp          String?
  phone             String?
  // Digest of the photo, which versions its URL. Null without a photo.
  photoHash         String?
  photo             LawyerPhoto?
  verified          Boolean      @default(false)
  certificateNumber String?
  verifiedById      Uuid?
  verifiedBy        Operator?    @relation(fields: [verifiedById], references: [id])
  verifiedAt        DateTime?
  active            Boolean      @default(true)
  createdAt         DateTime
  updatedAt         DateTime

  @@index([yearsPractice, id], where: sql`verified AND active`, name: "Lawyer_listed")
  @@index([cityKey, yearsPractice, id], where: sql`verified AND active`, name: "Lawyer_listed_city")
}

model LawyerPhoto {
  lawyerId Uuid   @id
  lawyer   Lawyer @relation(fields: [lawyerId], references: [id], onDelete: Cascade)
  content  Bytes
}

// An operator is deactivated, never deleted, so that the audit log keeps its author.
model Operator {
  id           Uuid     @id @onCreate(uuid(7))
  email        String   @unique
  fullName     String
  passwordHash String
  isActive     Boolean  @default(true)
  createdAt    DateTime
}

model OperatorSession {
  tokenHash  String   @id
  operatorId Uuid
  operator   Operator @relation(fields: [operatorId], references: [id], onDelete: Cascade)
  createdAt  DateTime
  expiresAt  DateTime
}

model AuditEntry {
  id         Uuid                  @id @onCreate(uuid(7))
  operatorId Uuid
  operator   Operator              @relation(fields: [operatorId], references: [id])
  action     String
  resource   String
  resourceId String
  // Entries outlive accounts, so this never holds a citizen's data or the text of a correction.
  changes    Json(storage: jsonb)?
  createdAt  DateTime

  @@index([createdAt])
  @@index([resource, resourceId])
}

model Act {
  actId        String    @id
  editionDate  String?
  lastModified String?
  isRepealed   Boolean   @default(false)
  importedAt   DateTime?
  confirmedAt  DateTime?
  checkedAt    DateTime?
  lastError    String?
}

// Superseded wordings are kept, so that an old answer opens the text that it cited.
model ProvisionVersion {
  actId       String
  act         Act                  @relation(fields: [actId], references: [actId], onDelete: Cascade, index: false)
  article     String
  hash        String
  label       String
  title       String
  status      String
  paragraphs  Json(storage: jsonb)
  notes       Json(storage: jsonb)
  anchor      String?
  position    Int
  editionDate String
  isCurrent   Boolean

  @@id([actId, article, hash])
}

enum Plan {
  @@type("pg/text@1")
  free = "free"
  pro = "pro"
}

enum Category {
  @@type("pg/text@1")
  tcc = "tcc"
  traffic = "traffic"
  family_social = "family_social"
  general = "general"
}

enum ConversationKind {
  @@type("pg/text@1")
  chat = "chat"
  document = "document"
}

enum MessageRole {
  @@type("pg/text@1")
  user = "user"
  assistant = "assistant"
}

enum MessageStatus {
  @@type("pg/text@1")
  pending = "pending"
  done = "done"
  failed = "failed"
}

enum InputMode {
  @@type("pg/text@1")
  text = "text"
  voice = "voice"
  document = "document"
}

enum Outcome {
  @@type("pg/text@1")
  answered = "answered"
  off_topic = "off_topic"
  not_covered = "not_covered"
}

enum Rating {
  @@type("pg/text@1")
  up = "up"
  down = "down"
}

enum ReportReason {
  @@type("pg/text@1")
  incorrect = "incorrect"
  outdated = "outdated"
  irrelevant = "irrelevant"
  harmful = "harmful"
  other = "other"
}

enum ReportStatus {
  @@type("pg/text@1")
  open = "open"
  resolved = "resolved"
  dismissed = "dismissed"
}

enum Store {
  @@type("pg/text@1")
  apple = "apple"
  google = "google"
}

enum SubscriptionStatus {
  @@type("pg/text@1")
  active = "active"
  grace = "grace"
  expired = "expired"
  cancelled = "cancelled"
}

enum AnalysisStatus {
  @@type("pg/text@1")
  uploading = "uploading"
  analysing = "analysing"
  done = "done"
  failed = "failed"
}
