import type { AddCommands } from '../office';

export const versionCommands: AddCommands = () => undefined;
