/** Runs an entry point. A failure prints one line and sets exit code 1. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: Error & { code?: string }) => {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    console.error(error.message || `Connection failed with ${error.code}; check DATABASE_URL`);
    process.exit(1);
  });
}
