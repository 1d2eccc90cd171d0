import { createTestContext } from './createTestContext';

/** Returns an object that holds a new test context in each test. Its files are deleted afterwards. */
export function setUpTestContext() {
  const context = {};
  beforeEach(async () => void Object.assign(context, await createTestContext()));
  afterEach(() => context.fileAccess.deleteAllFiles());
  return context;
}
