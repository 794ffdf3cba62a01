/** Prints the outcome of `assertCondition`. A failure sets the exit code, and later checks run. */
export async function runCheck(
  description: string,
  assertCondition: () => void | Promise<void>,
): Promise<void> {
  try {
    await assertCondition();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}
