/** Runs pending promise callbacks without moving Jest's fake clock. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}
