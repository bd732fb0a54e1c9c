import { createTestRuntime } from '../../../test/createTestRuntime';
import { ConversationListStore } from './ConversationListStore';

function createPage(days, nextCursor = null) {
  return Response.json({
    conversations: days.map((day) => ({ id: String(day), updatedAt: `2027-01-0${day}T10:00:00.000Z` })),
    nextCursor,
  });
}

let routes;
let list;

function getListedDays() {
  return list.conversations.map(({ id }) => Number(id));
}

beforeEach(async () => {
  const { runtime, services } = await createTestRuntime();
  routes = services.routes;
  list = runtime.getStore(ConversationListStore);
  routes['GET /conversations'] = () => createPage([7, 6, 5, 4, 3]);
  await list.refresh();
});

it('drops conversations deleted elsewhere, but only within the pages received', async () => {
  const pages = { first: [[8, 7, 5], 'second'], second: [[3], 'third'], third: [[2, 1]] };
  routes['GET /conversations'] = ({ url }) =>
    createPage(...pages[new URL(url).searchParams.get('cursor') ?? 'first']);

  await list.refresh();
  expect(getListedDays()).toEqual([8, 7, 5, 4, 3]);
  await list.loadMore();
  expect(getListedDays()).toEqual([8, 7, 5, 3, 2, 1]);
});

it.each([
  ['one conversation', () => list.deleteConversation('6'), [7]],
  ['the history', () => list.clearList(), []],
])(
  'does not restore %s from a response that was in flight during the deletion',
  async (_target, deleteData, expectedDays) => {
    routes['DELETE /conversations/6'] = () => new Response(null, { status: 204 });
    routes['GET /conversations'] = async () => {
      await deleteData();
      return createPage([7, 6]);
    };

    await list.refresh();

    expect(getListedDays()).toEqual(expectedDays);
  },
);
