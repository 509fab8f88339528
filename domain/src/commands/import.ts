export type ImportCommands = Record<never, never>;
