import { Profile } from './profile';
import { test as inMemory } from './test';
import { watchCalls } from './transactions';

/** Here the app's files are on the disk. Other checks keep them in memory, where large writes are ten times slower. */
export const test = inMemory.extend({
  context: async ({ baseURL }, provide, info) => {
    const { context } = await Profile.launch(info.outputPath('profile'), baseURL!);
    await watchCalls(context);
    await provide(context);
    await context.close();
  },
});
