/** The tools that have a view without controls for the projector. */
const projectableTools = ['noise', 'jar', 'challenges', 'wheel', 'timer'] as const;

export const toolNames = [...projectableTools, 'history', 'ideas'] as const;

export type ProjectableTool = (typeof projectableTools)[number];
export type ToolName = (typeof toolNames)[number];
