import type { CodeResponse } from '@legal-rights/contracts/auth';
import type { EmailConfirmation, Profile } from '@legal-rights/contracts/profile';
import type { Quota } from '@legal-rights/contracts/quota';
import { getFailure, type ApiFailure, type ApiResult } from '../../api/apiResult';
import type { Route } from '../../api/sendRequest';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';

/** The last known profile. It is for display only: the server enforces the plan and the quota. */
export class ProfileStore extends AccountStore {
  readonly refreshFailure = createState<ApiFailure | undefined>(undefined);
  private readonly storedProfile = this.context.storage.openValue<Profile | null>({
    name: 'profile',
    defaultValue: null,
  });
  private changeCount = 0;

  get profile(): Profile | null {
    return this.storedProfile.get();
  }

  get isPro(): boolean {
    return this.profile?.plan === 'pro';
  }

  readonly refresh = async (): Promise<void> => {
    const changeCount = ++this.changeCount;
    const result = await this.context.api.request<Profile>('GET /me');
    // A slow response must not replace a newer quota or plan.
    if (changeCount !== this.changeCount) return;
    this.refreshFailure.set(getFailure(result));
    if (result.ok) this.setProfile(result.data);
  };

  setProfile(profile: Profile): void {
    this.changeCount++;
    void this.storedProfile.set(profile);
  }

  setQuota(quota: Quota): void {
    if (this.profile) this.setProfile({ ...this.profile, quota });
  }

  requestEmailCode(email: string): Promise<ApiResult<CodeResponse>> {
    return this.context.api.request('POST /me/email/code', { json: { email } });
  }

  confirmEmail(confirmation: EmailConfirmation): Promise<ApiResult<Profile>> {
    return this.changeProfile('PUT /me/email', confirmation);
  }

  removeEmail(): Promise<ApiResult<Profile>> {
    return this.changeProfile('DELETE /me/email');
  }

  private async changeProfile(route: Route, json?: unknown): Promise<ApiResult<Profile>> {
    const result = await this.context.api.request<Profile>(route, { json });
    if (result.ok) this.setProfile(result.data);
    return result;
  }
}
