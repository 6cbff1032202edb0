import { parseArgs } from 'node:util';

export const progress = message => console.error(message);

/** Runs a command with its parsed arguments. A failure ends in one line that names the cause, not in a stack. */
export async function runCommand(config, main) {
    try {
        await main(parseArgs(config));
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}
