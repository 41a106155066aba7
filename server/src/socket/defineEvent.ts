import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { parseInput } from '../lib/validation.ts';
import type { Member } from '../services/access.ts';
import type { Context } from '../services/context.ts';

interface HandlerInput<Payload> {
  context: Context;
  caller: Member;
  payload: Payload;
  socket: Socket;
}

interface EventDeclaration<Payload, Result extends object> {
  name: string;
  /** Needs a `meta({ id })`, which names its OpenAPI component. */
  payload: z.ZodType<Payload>;
  /** Filters the fields that the acknowledgement has beside `ok`. */
  result: z.ZodType<object, Result>;
  /** The error codes that are specific to this event. */
  errorCodes?: string[];
}

export interface ClientEvent extends EventDeclaration<unknown, object> {
  serve(input: HandlerInput<unknown>): Promise<object>;
}

/** Declares an event that an active member sends to the server. */
export function defineEvent<Payload, Result extends object>(
  declaration: EventDeclaration<Payload, Result>,
  handleEvent: (input: HandlerInput<Payload>) => Promise<Result>,
): ClientEvent {
  return {
    ...declaration,
    async serve(input) {
      const payload = parseInput(declaration.payload, input.payload, 'payload');
      return declaration.result.parse(await handleEvent({ ...input, payload }));
    },
  };
}
