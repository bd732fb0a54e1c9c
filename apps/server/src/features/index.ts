import type { Feature } from '../feature.ts';
import { authFeature } from './auth/feature.ts';
import { backOfficeFeature } from './backOffice/feature.ts';
import { conversationsFeature } from './conversations/feature.ts';
import { documentsFeature } from './documents/feature.ts';
import { draftsFeature } from './drafts/feature.ts';
import { lawyersFeature } from './lawyers/feature.ts';
import { legislationFeature } from './legislation/feature.ts';
import { messagesFeature } from './messages/feature.ts';
import { metricsFeature } from './metrics/feature.ts';
import { operatorsFeature } from './operators/feature.ts';
import { pagesFeature } from './pages/feature.ts';
import { profileFeature } from './profile/feature.ts';
import { questionsFeature } from './questions/feature.ts';
import { requestLimitFeature } from './requestLimit/feature.ts';
import { subscriptionsFeature } from './subscriptions/feature.ts';
import { transcriptionFeature } from './transcription/feature.ts';

export const FEATURES: Feature[] = [
  // These two come first, because their middleware must wrap every other handler.
  metricsFeature,
  requestLimitFeature,
  authFeature,
  profileFeature,
  questionsFeature,
  conversationsFeature,
  messagesFeature,
  documentsFeature,
  subscriptionsFeature,
  transcriptionFeature,
  legislationFeature,
  lawyersFeature,
  operatorsFeature,
  backOfficeFeature,
  pagesFeature,
  draftsFeature,
];
