export function getErrorMessage(error: unknown): string {
  // Node reports a failed connection to a host with several addresses as an AggregateError, whose
  // own message is empty.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}
