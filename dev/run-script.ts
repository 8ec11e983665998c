/** Runs `main` with the command-line arguments. On an error, prints its message and exits with 1. */
export async function runScript(main: (args: string[]) => unknown): Promise<void> {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
