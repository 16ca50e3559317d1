import { SetupError } from "./errors.js";

/** Runs a command that takes only --help. An operator's mistake gets a message, not a stack. */
export async function runCommand(help, main) {
  const [argument] = process.argv.slice(2);
  if (argument === "--help" || argument === "-h") {
    console.log(help);
    return;
  }
  try {
    if (argument) throw new SetupError(`Unknown argument ${JSON.stringify(argument)}. Try --help.`);
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 2;
  }
}
