/** Lets touches and renders run. File access on a phone resolves as microtasks, which never do. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
