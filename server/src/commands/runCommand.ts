import { getErrorMessage } from '../getErrorMessage';

/** Runs `command`. If it rejects, prints the message without a stack trace and sets exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
