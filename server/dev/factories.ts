// Factories insert rows directly. The three test suites and the demo seed share them.
export * from './factories/articles.ts';
export * from './factories/blocks.ts';
export * from './factories/companies.ts';
export * from './factories/links.ts';
export * from './factories/messages.ts';
export * from './factories/presence.ts';
