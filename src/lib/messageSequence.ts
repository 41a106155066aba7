interface Sequenced {
  sequence: number;
}

/** Returns the messages of both lists once each, in order. Those of `updates` take precedence. */
export function mergeBySequence<Message extends Sequenced>(
  messages: Message[],
  updates: Message[],
): Message[] {
  const messagesBySequence = new Map(
    [...messages, ...updates].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence);
}

/** Describes ordered, distinct messages. An empty list has the range 1 to 0. */
export function getSequenceRange(messages: Sequenced[]): {
  firstSequence: number;
  lastSequence: number;
  hasGap: boolean;
} {
  const firstSequence = messages[0]?.sequence ?? 1;
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  return {
    firstSequence,
    lastSequence,
    hasGap: lastSequence - firstSequence + 1 > messages.length,
  };
}
