/** Lets touches and rendering run during a long job whose awaits would all be microtasks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
