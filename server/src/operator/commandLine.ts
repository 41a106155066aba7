import { commands } from './commands.ts';
import type { Command } from './defineCommand.ts';

const SIGNATURE_COLUMN_WIDTH = 36;

export function formatUsage(): string {
  const lines = Object.entries(commands).map(([name, { parameterNames, summary }]) => {
    const signature = [name, ...parameterNames.map((parameter) => `<${parameter}>`)].join(' ');
    return `  ${signature.padEnd(SIGNATURE_COLUMN_WIDTH)}${summary}`;
  });
  return ['Usage: npm run operator -- <command>', '', ...lines].join('\n');
}

/** Returns undefined for an unknown name or a wrong number of arguments. */
export function findCommand(name: string, args: string[]): Command | undefined {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  return command?.parameterNames.length === args.length ? command : undefined;
}
