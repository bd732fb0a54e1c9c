import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export const APPLICATION_ID = 'test.example.app';
export const DAY_MS = 24 * 60 * 60 * 1000;

export interface FakePurchase {
  id: string;
  applicationId: string;
  productId: string;
  state: 'active' | 'grace' | 'cancelled' | 'expired' | 'on_hold' | 'refunded' | 'paused' | 'pending';
  expiresAt: Date;
  graceExpiresAt?: Date;
  accountToken?: string;
  isSandbox?: boolean;
  isAcknowledged?: boolean;
  linkedPurchaseId?: string;
}

export interface FakeNotification {
  body: object;
  headers?: Record<string, string>;
}

/** The state and fault injection that both stores' stand-ins share. */
export abstract class FakeStore {
  readonly app = new Hono();
  readonly purchases = new Map<string, FakePurchase>();
  statusRequestCount = 0;
  /** While set, status requests are answered with it. */
  failureStatus?: ContentfulStatusCode;
  /** Awaited once, after a status has been read and before it is sent. */
  onNextStatusResponse?: () => Promise<unknown>;

  constructor(statusPath: string) {
    this.app.get(statusPath, async (http, next) => {
      this.statusRequestCount++;
      if (this.failureStatus) return http.json({}, this.failureStatus);
      const callback = this.onNextStatusResponse;
      this.onNextStatusResponse = undefined;
      await next();
      await callback?.();
    });
  }

  addPurchase(overrides: Partial<FakePurchase> = {}): FakePurchase {
    const purchase: FakePurchase = {
      id: String(2_000_000_000 + this.purchases.size),
      applicationId: APPLICATION_ID,
      productId: 'pro_monthly',
      state: 'active',
      expiresAt: new Date(Date.now() + 30 * DAY_MS),
      ...overrides,
    };
    this.purchases.set(purchase.id, purchase);
    return purchase;
  }

  reset(): void {
    this.statusRequestCount = 0;
    this.failureStatus = undefined;
  }

  abstract createReceipt(purchase: FakePurchase): Promise<string>;
  /** Without `purchase`, a test notification. */
  abstract createNotification(purchase?: FakePurchase): Promise<FakeNotification>;
}
