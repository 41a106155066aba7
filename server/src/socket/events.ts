import type { ClientEvent } from './defineEvent.ts';

export const clientEvents: ClientEvent[] = [];
