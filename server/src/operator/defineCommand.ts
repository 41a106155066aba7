import { zipObject } from 'es-toolkit';
import { z } from 'zod';
import { parseInput } from '../lib/validation.ts';
import type { Context } from '../services/context.ts';

export interface Command {
  summary: string;
  parameterNames: string[];
  /** Returns the text to print. Throws an `ApiError` for invalid or unknown arguments. */
  run(context: Context, args: string[]): Promise<string>;
}

/** The keys of `parameters` name the positional arguments, in order. */
export function defineCommand<Parameters extends z.ZodRawShape>(
  summary: string,
  parameters: Parameters,
  runCommand: (context: Context, values: z.output<z.ZodObject<Parameters>>) => Promise<string>,
): Command {
  const parameterNames = Object.keys(parameters);
  return {
    summary,
    parameterNames,
    run: async (context, args) =>
      runCommand(
        context,
        parseInput(z.object(parameters), zipObject(parameterNames, args), 'arguments'),
      ),
  };
}
