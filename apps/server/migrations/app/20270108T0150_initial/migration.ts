#!/usr/bin/env -S node
import type { Contract as End } from '../../snapshots/c511c8fe7748544123f7ee77f2e363de2341374ad344dc39fbaa0f2f2f59f035/contract';
import endContract from '../../snapshots/c511c8fe7748544123f7ee77f2e363de2341374ad344dc39fbaa0f2f2f59f035/contract.json' with { type: 'json' };
import {
  Migration,
  MigrationCLI,
  checkExpression,
  col,
  lit,
  primaryKey,
  sql,
} from '@prisma/orm-postgres/migration';

export default class M extends Migration<never, End> {
  override readonly endContractJson = endContract;

  override get operations() {
    return [
      this.createSchema({ schema: 'public' }),
      this.createTable({
        schema: 'public',
        table: 'Act',
        columns: [
          col('actId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('checkedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('confirmedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('editionDate', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('importedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('isRepealed', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('lastError', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('lastModified', 'text', { codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['actId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'AuditEntry',
        columns: [
          col('action', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('changes', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('operatorId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('resource', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('resourceId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Conversation',
        columns: [
          col('category', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('deletedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('kind', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('messageCount', 'int4', {
            notNull: true,
            default: lit(0),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('title', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('updatedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Conversation_category_check_2f6c0c3e',
            sql`"category" IN ('tcc', 'traffic', 'family_social', 'general')`,
          ),
          checkExpression('Conversation_kind_check_60fb2a24', sql`"kind" IN ('chat', 'document')`),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'DocumentUpload',
        columns: [
          col('analysedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('analysis', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('analysisStatus', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('conversationId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('errorCode', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('ocrText', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('pageCount', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('pageKeys', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('unclearPageNumbers', 'int4[]', {
            notNull: true,
            default: lit([]),
            codecRef: { codecId: 'pg/int4@1', many: true },
          }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'DocumentUpload_analysisStatus_check_36812680',
            sql`"analysisStatus" IN ('uploading', 'analysing', 'done', 'failed')`,
          ),
          checkExpression(
            'DocumentUpload_pageKeys_elem_not_null_57e12b45',
            sql`array_position("pageKeys", NULL) IS NULL`,
          ),
          checkExpression(
            'DocumentUpload_unclearPageNumbers_elem_not_null_e92c8bc3',
            sql`array_position("unclearPageNumbers", NULL) IS NULL`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'Lawyer',
        columns: [
          col('active', 'bool', {
            notNull: true,
            default: lit(true),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('bio', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('categories', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('certificateNumber', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('city', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('cityKey', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('feeNote', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('fullName', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('languages', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('onlineConsult', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
          col('phone', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('photoHash', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('telegram', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('updatedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('verified', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('verifiedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('verifiedById', 'uuid', { codecRef: { codecId: 'pg/uuid@1' } }),
          col('viber', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('whatsapp', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('yearsPractice', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Lawyer_categories_check_38acbe13',
            sql`array_remove("categories", NULL) <@ '{"tcc","traffic","family_social","general"}'`,
          ),
          checkExpression(
            'Lawyer_categories_elem_not_null_959d4498',
            sql`array_position("categories", NULL) IS NULL`,
          ),
          checkExpression(
            'Lawyer_languages_elem_not_null_d4aa0a00',
            sql`array_position("languages", NULL) IS NULL`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'LawyerPhoto',
        columns: [
          col('content', 'bytea', { notNull: true, codecRef: { codecId: 'pg/bytea@1' } }),
          col('lawyerId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['lawyerId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Message',
        columns: [
          col('citations', 'jsonb', {
            notNull: true,
            default: lit([]),
            codecRef: { codecId: 'pg/jsonb@1' },
          }),
          col('conversationId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('errorCode', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('guideIds', 'text[]', {
            notNull: true,
            default: lit([]),
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('idempotencyKey', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('immediateSteps', 'text[]', {
            notNull: true,
            default: lit([]),
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('inputMode', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('latencyMs', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('outcome', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('pendingUntil', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('position', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('rating', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('reservationId', 'uuid', { codecRef: { codecId: 'pg/uuid@1' } }),
          col('role', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('status', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('text', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Message_guideIds_elem_not_null_f39c3642',
            sql`array_position("guideIds", NULL) IS NULL`,
          ),
          checkExpression(
            'Message_immediateSteps_elem_not_null_5e4b513e',
            sql`array_position("immediateSteps", NULL) IS NULL`,
          ),
          checkExpression(
            'Message_inputMode_check_85a1d59f',
            sql`"inputMode" IN ('text', 'voice', 'document')`,
          ),
          checkExpression(
            'Message_outcome_check_93764425',
            sql`"outcome" IN ('answered', 'off_topic', 'not_covered')`,
          ),
          checkExpression('Message_rating_check_e1f0487e', sql`"rating" IN ('up', 'down')`),
          checkExpression('Message_role_check_207dfd80', sql`"role" IN ('user', 'assistant')`),
          checkExpression(
            'Message_status_check_e4a759b9',
            sql`"status" IN ('pending', 'done', 'failed')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'Operator',
        columns: [
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('email', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('fullName', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('isActive', 'bool', {
            notNull: true,
            default: lit(true),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('passwordHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'OperatorSession',
        columns: [
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('operatorId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('tokenHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['tokenHash'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'ProvisionVersion',
        columns: [
          col('actId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('anchor', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('article', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('editionDate', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('hash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('isCurrent', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
          col('label', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('notes', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('paragraphs', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('position', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('status', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('title', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['actId', 'article', 'hash'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'QuotaPeriod',
        columns: [
          col('periodMonth', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('questionsUsed', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['userId', 'periodMonth'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'QuotaReservation',
        columns: [
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('periodMonth', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Report',
        columns: [
          col('comment', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('correction', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('messageId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('reason', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('reviewedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('reviewedById', 'uuid', { codecRef: { codecId: 'pg/uuid@1' } }),
          col('status', 'text', {
            notNull: true,
            default: lit('open'),
            codecRef: { codecId: 'pg/text@1' },
          }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Report_reason_check_0596d028',
            sql`"reason" IN ('incorrect', 'outdated', 'irrelevant', 'harmful', 'other')`,
          ),
          checkExpression(
            'Report_status_check_342b8d8d',
            sql`"status" IN ('open', 'resolved', 'dismissed')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'Session',
        columns: [
          col('acknowledgedGeneration', 'int4', {
            notNull: true,
            default: lit(0),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('generation', 'int4', {
            notNull: true,
            default: lit(0),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'StoreNotification',
        columns: [
          col('notificationId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('receivedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('store', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [
          primaryKey(['store', 'notificationId']),
          checkExpression(
            'StoreNotification_store_check_0103926c',
            sql`"store" IN ('apple', 'google')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'StoredFile',
        columns: [
          col('ciphertext', 'bytea', { notNull: true, codecRef: { codecId: 'pg/bytea@1' } }),
          col('documentId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('key', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['key'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Subscription',
        columns: [
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('isSandbox', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('isSuperseded', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('lastVerifiedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('needsAcknowledgement', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('productId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('status', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('store', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('storeSubscriptionId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Subscription_status_check_a4a1e933',
            sql`"status" IN ('active', 'grace', 'expired', 'cancelled')`,
          ),
          checkExpression('Subscription_store_check_0103926c', sql`"store" IN ('apple', 'google')`),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'User',
        columns: [
          col('authUid', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('displayName', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('email', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('locale', 'text', {
            notNull: true,
            default: lit('uk'),
            codecRef: { codecId: 'pg/text@1' },
          }),
          col('phone', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('plan', 'text', {
            notNull: true,
            default: lit('free'),
            codecRef: { codecId: 'pg/text@1' },
          }),
          col('proExpiresAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression('User_plan_check_fe6aa8d0', sql`"plan" IN ('free', 'pro')`),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'VerificationCode',
        columns: [
          col('codeHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('failureCount', 'int4', {
            notNull: true,
            default: lit(0),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('lastFailedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('subjectHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['subjectHash'])],
      }),
      this.addUnique({
        schema: 'public',
        table: 'DocumentUpload',
        constraint: 'DocumentUpload_conversationId_key',
        columns: ['conversationId'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'Message',
        constraint: 'Message_conversationId_position_key',
        columns: ['conversationId', 'position'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'Operator',
        constraint: 'Operator_email_key',
        columns: ['email'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'Report',
        constraint: 'Report_messageId_key',
        columns: ['messageId'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'Subscription',
        constraint: 'Subscription_store_storeSubscriptionId_key',
        columns: ['store', 'storeSubscriptionId'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'User',
        constraint: 'User_authUid_key',
        columns: ['authUid'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'User',
        constraint: 'User_phone_key',
        columns: ['phone'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'AuditEntry',
        index: 'AuditEntry_createdAt_idx_9575dbd7',
        columns: ['createdAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'AuditEntry',
        index: 'AuditEntry_operatorId_idx_a95ad064',
        columns: ['operatorId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'AuditEntry',
        index: 'AuditEntry_resource_resourceId_idx_d779a931',
        columns: ['resource', 'resourceId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Conversation',
        index: 'Conversation_deleted_e6b91f63',
        columns: ['deletedAt'],
        extras: { where: sql`"deletedAt" IS NOT NULL` },
      }),
      this.createIndex({
        schema: 'public',
        table: 'Conversation',
        index: 'Conversation_userId_updatedAt_id_idx_24e48dc2',
        columns: ['userId', 'updatedAt', 'id'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'DocumentUpload',
        index: 'DocumentUpload_analysisStatus_createdAt_idx_bbbba0ea',
        columns: ['analysisStatus', 'createdAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Lawyer',
        index: 'Lawyer_listed_c02a59aa',
        columns: ['yearsPractice', 'id'],
        extras: { where: sql`verified AND active` },
      }),
      this.createIndex({
        schema: 'public',
        table: 'Lawyer',
        index: 'Lawyer_listed_city_184b1067',
        columns: ['cityKey', 'yearsPractice', 'id'],
        extras: { where: sql`verified AND active` },
      }),
      this.createIndex({
        schema: 'public',
        table: 'Lawyer',
        index: 'Lawyer_verifiedById_idx_dfd74b37',
        columns: ['verifiedById'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Message',
        index: 'Message_idempotency_e0823801',
        columns: ['userId', 'idempotencyKey'],
        extras: { where: sql`"idempotencyKey" IS NOT NULL`, unique: true },
      }),
      this.createIndex({
        schema: 'public',
        table: 'Message',
        index: 'Message_pending_fd601d9a',
        columns: ['pendingUntil'],
        extras: { where: sql`"pendingUntil" IS NOT NULL` },
      }),
      this.createIndex({
        schema: 'public',
        table: 'Message',
        index: 'Message_statistics_84639276',
        columns: ['createdAt'],
        extras: { where: sql`role = 'assistant'` },
      }),
      this.createIndex({
        schema: 'public',
        table: 'OperatorSession',
        index: 'OperatorSession_operatorId_idx_a95ad064',
        columns: ['operatorId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'QuotaReservation',
        index: 'QuotaReservation_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Report',
        index: 'Report_reviewedById_idx_e2835478',
        columns: ['reviewedById'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Report',
        index: 'Report_status_createdAt_idx_58610442',
        columns: ['status', 'createdAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Session',
        index: 'Session_expiresAt_idx_6b6b8c10',
        columns: ['expiresAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Session',
        index: 'Session_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'StoreNotification',
        index: 'StoreNotification_receivedAt_idx_9e532856',
        columns: ['receivedAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'StoredFile',
        index: 'StoredFile_documentId_idx_825ef746',
        columns: ['documentId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'StoredFile',
        index: 'StoredFile_expiresAt_idx_6b6b8c10',
        columns: ['expiresAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Subscription',
        index: 'Subscription_status_lastVerifiedAt_idx_6ea80fb7',
        columns: ['status', 'lastVerifiedAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Subscription',
        index: 'Subscription_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'VerificationCode',
        index: 'VerificationCode_expiresAt_idx_6b6b8c10',
        columns: ['expiresAt'],
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'AuditEntry',
        foreignKey: {
          name: 'AuditEntry_operatorId_fkey',
          columns: ['operatorId'],
          references: { schema: 'public', table: 'Operator', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Conversation',
        foreignKey: {
          name: 'Conversation_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'DocumentUpload',
        foreignKey: {
          name: 'DocumentUpload_conversationId_fkey',
          columns: ['conversationId'],
          references: { schema: 'public', table: 'Conversation', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Lawyer',
        foreignKey: {
          name: 'Lawyer_verifiedById_fkey',
          columns: ['verifiedById'],
          references: { schema: 'public', table: 'Operator', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'LawyerPhoto',
        foreignKey: {
          name: 'LawyerPhoto_lawyerId_fkey',
          columns: ['lawyerId'],
          references: { schema: 'public', table: 'Lawyer', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Message',
        foreignKey: {
          name: 'Message_conversationId_fkey',
          columns: ['conversationId'],
          references: { schema: 'public', table: 'Conversation', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'OperatorSession',
        foreignKey: {
          name: 'OperatorSession_operatorId_fkey',
          columns: ['operatorId'],
          references: { schema: 'public', table: 'Operator', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'ProvisionVersion',
        foreignKey: {
          name: 'ProvisionVersion_actId_fkey',
          columns: ['actId'],
          references: { schema: 'public', table: 'Act', columns: ['actId'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'QuotaPeriod',
        foreignKey: {
          name: 'QuotaPeriod_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'QuotaReservation',
        foreignKey: {
          name: 'QuotaReservation_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Report',
        foreignKey: {
          name: 'Report_reviewedById_fkey',
          columns: ['reviewedById'],
          references: { schema: 'public', table: 'Operator', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Report',
        foreignKey: {
          name: 'Report_messageId_fkey',
          columns: ['messageId'],
          references: { schema: 'public', table: 'Message', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Session',
        foreignKey: {
          name: 'Session_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'StoredFile',
        foreignKey: {
          name: 'StoredFile_documentId_fkey',
          columns: ['documentId'],
          references: { schema: 'public', table: 'DocumentUpload', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Subscription',
        foreignKey: {
          name: 'Subscription_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
    ];
  }
}

MigrationCLI.run(import.meta.url, M);
