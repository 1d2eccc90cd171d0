import { createFakeIncomingUrls } from '../../test/adapters/createFakeIncomingUrls';

test('a listener receives the launch URL and then each later URL', () => {
  const incomingUrls = createFakeIncomingUrls();
  const listener = jest.fn();
  incomingUrls.openUrl('content://downloads/1');
  incomingUrls.subscribe(listener);
  incomingUrls.openUrl('content://downloads/2');
  expect(listener.mock.calls).toEqual([['content://downloads/1'], ['content://downloads/2']]);
});

test('a delivered URL does not reach the next subscription', () => {
  const incomingUrls = createFakeIncomingUrls();
  const listener = jest.fn();
  const unsubscribe = incomingUrls.subscribe(listener);
  incomingUrls.openUrl('content://downloads/1');
  unsubscribe();
  incomingUrls.subscribe(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
