export type ExportCommands = Record<never, never>;
