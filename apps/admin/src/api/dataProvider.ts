import type { DataProvider } from 'react-admin';
import { sendRequest } from './sendRequest.ts';

function rejectOperation(resource: string): Promise<never> {
  return Promise.reject(new Error(`Resource ${resource} supports no deletion, bulk or reference operation`));
}

export const dataProvider: DataProvider = {
  getList: (resource, { pagination, sort, filter }) =>
    sendRequest(resource, {
      searchParams: {
        ...pagination,
        sort: sort?.field,
        order: sort?.order,
        ...(filter as Record<string, string>),
      },
    }),
  getOne: async (resource, { id }) => ({ data: await sendRequest(`${resource}/${encodeURIComponent(id)}`) }),
  create: async (resource, { data }) => ({
    data: await sendRequest(resource, { method: 'POST', json: data }),
  }),
  update: async (resource, { id, data }) => ({
    data: await sendRequest(`${resource}/${encodeURIComponent(String(id))}`, { method: 'PUT', json: data }),
  }),
  getMany: rejectOperation,
  getManyReference: rejectOperation,
  updateMany: rejectOperation,
  delete: rejectOperation,
  deleteMany: rejectOperation,
};
