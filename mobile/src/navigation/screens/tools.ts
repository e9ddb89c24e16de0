export type ToolsParams = { Phrases: undefined };

export const toolsScreens = {};
