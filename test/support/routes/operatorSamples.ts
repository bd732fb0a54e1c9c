import { addLawyer } from '../../../dev/seed/addLawyer.ts';
import { SAMPLE_LAWYER_PROFILE } from '../operators.ts';
import { createOperatorHeaders, type RouteFixture } from './routeFixture.ts';
import type { RouteSamples } from './sampleRequest.ts';

function addListedLawyer({ context, operator }: RouteFixture): Promise<string> {
  return addLawyer(context, operator.id, SAMPLE_LAWYER_PROFILE, 'listed');
}

export const OPERATOR_SAMPLES: RouteSamples = {
  'POST /admin/api/session': ({ operator: { email, password } }) => ({ body: { email, password } }),
  'GET /admin/api/session': () => ({}),
  'DELETE /admin/api/session': async ({ context, operator }) => ({
    credentials: await createOperatorHeaders(context, operator),
  }),
  'GET /admin/api/lawyers': () => ({}),
  'POST /admin/api/lawyers': () => ({ body: SAMPLE_LAWYER_PROFILE }),
  'GET /admin/api/lawyers/:id': ({ lawyerId }) => ({ parameter: lawyerId }),
  'GET /admin/api/lawyers/:id/photo': ({ lawyerId }) => ({ parameter: lawyerId }),
  'PUT /admin/api/lawyers/:id': async (fixture) => {
    const id = await addListedLawyer(fixture);
    const { updatedAt } = (await fixture.context.db.orm.public.Lawyer.first({ id }))!;
    return { parameter: id, body: { ...SAMPLE_LAWYER_PROFILE, city: 'Львів', updatedAt } };
  },
  'PUT /admin/api/lawyers/:id/verification': async (fixture) => ({
    parameter: await addListedLawyer(fixture),
    body: { certificateNumber: 'ЗРАЗОК 0001' },
  }),
  'DELETE /admin/api/lawyers/:id/verification': async (fixture) => ({
    parameter: await addListedLawyer(fixture),
  }),
  'PUT /admin/api/lawyers/:id/visibility': async (fixture) => ({
    parameter: await addListedLawyer(fixture),
    body: { active: false },
  }),
  'GET /admin/api/reports': () => ({ query: { status: 'open' } }),
  'GET /admin/api/reports/:id': ({ reportId }) => ({ parameter: reportId }),
  'PUT /admin/api/reports/:id': async ({ context, reportId }) => {
    const { reviewedAt } = (await context.db.orm.public.Report.first({ id: reportId }))!;
    return { parameter: reportId, body: { status: 'resolved', correction: 'Уточнення.', reviewedAt } };
  },
  'GET /admin/api/audit': () => ({}),
  'GET /admin/api/legislation': () => ({}),
  'GET /admin/api/statistics': () => ({}),
};
