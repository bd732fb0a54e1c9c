import { POLICIES } from '@legal-rights/content/policies';
import { idSchema } from '@legal-rights/contracts/fields';
import { LAWYER_SHARE_PATH } from '@legal-rights/contracts/lawyers';
import type { Feature } from '../../feature.ts';
import { getPublicOrigin } from '../../http/getPublicOrigin.ts';
import { findLawyer } from '../lawyers/listedLawyers.ts';
import { appLinkConfigurationSchema, serveAssociationFiles } from './appLinks.ts';
import { createLawyerPage, createMissingLawyerPage } from './lawyerPage.ts';
import { respondWithPage } from './layout.ts';
import { servePageAssets } from './pageAssets.ts';
import { serveAccountDeletion } from './serveAccountDeletion.ts';
import { createHomePage, createPolicyPage } from './textPages.ts';

/** Server-rendered pages. They are not part of the API, so the OpenAPI document omits them. */
export const pagesFeature: Feature = {
  name: 'Public pages',
  configurationSchema: appLinkConfigurationSchema,
  configureApp(app, context) {
    const { environment } = context;
    servePageAssets(app);
    serveAssociationFiles(app, environment);
    serveAccountDeletion(app, context);
    app.get('/', (http) => respondWithPage(http, createHomePage(environment)));
    for (const [policyId, policy] of Object.entries(POLICIES)) {
      app.get(`/${policyId}`, (http) => respondWithPage(http, createPolicyPage(policy)));
    }
    app.get(`${LAWYER_SHARE_PATH}/:id`, async (http) => {
      const id = http.req.param('id').toLowerCase();
      const lawyer =
        idSchema.isValidSync(id) && (await findLawyer(context, id, getPublicOrigin(context, http)));
      return respondWithPage(
        http,
        lawyer ? createLawyerPage(lawyer, environment) : createMissingLawyerPage(environment),
      );
    });
  },
};
