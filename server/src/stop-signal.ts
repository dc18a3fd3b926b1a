/** Resolves on the first SIGINT or SIGTERM. Repeats are ignored, because npm forwards Ctrl-C a second time. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
