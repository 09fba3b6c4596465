import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {
  createOfflineCopy,
  keptOffline,
  keptWhileRecent,
} from '../../lib/Services/offlineCopyService';
import {createQueryClient} from '../../lib/Services/queryService';
import {deviceStorage} from '../../lib/Store/deviceStorage';

async function launch() {
  const queryClient = createQueryClient();
  const options = {...createOfflineCopy(), queryClient};
  await persistQueryClientRestore(options);
  return {queryClient, save: () => persistQueryClientSave(options)};
}

beforeEach(() => deviceStorage.clear());

test('a failed refresh leaves the stored copy as it was', async () => {
  const first = await launch();
  await first.queryClient.prefetchQuery({
    queryKey: ['saves'],
    queryFn: () => ['kept'],
    ...keptOffline,
  });
  await first.save();

  const second = await launch();
  await second.queryClient.prefetchQuery({
    queryKey: ['saves'],
    queryFn: () => Promise.reject(new Error()),
    staleTime: 0,
    ...keptOffline,
  });
  await second.save();

  expect((await launch()).queryClient.getQueryState(['saves'])).toMatchObject({
    status: 'success',
    data: ['kept'],
  });
});

test('open-ended data makes room, oldest first, and lasting data stays', async () => {
  const {queryClient, save} = await launch();
  await queryClient.prefetchQuery({
    queryKey: ['saves'],
    initialData: 'kept',
    initialDataUpdatedAt: 1,
    staleTime: Infinity,
    ...keptOffline,
  });
  for (let index = 1; index <= 40; index++) {
    await queryClient.prefetchQuery({
      queryKey: ['page', index],
      initialData: index,
      initialDataUpdatedAt: index,
      staleTime: Infinity,
      ...keptWhileRecent,
    });
    await save();
  }
  const restored = (await launch()).queryClient;
  expect(
    [['saves'], ['page', 10], ['page', 11]].map(key =>
      restored.getQueryData(key),
    ),
  ).toEqual(['kept', undefined, 11]);
});

test('format 1 opens', async () => {
  await deviceStorage.setItem(
    'offline:1:["rates","latest"]',
    '{"queryKey":["rates","latest"],"queryHash":"[\\"rates\\",\\"latest\\"]","meta":{"keep":"always"},"state":{"data":{"perUsd":{"EUR":0.9},"asOf":5},"dataUpdatedAt":7,"status":"success"}}',
  );
  expect(
    (await launch()).queryClient.getQueryData(['rates', 'latest']),
  ).toEqual({perUsd: {EUR: 0.9}, asOf: 5});
});
