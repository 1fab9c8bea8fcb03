export const TOOLS = ['dictionary', 'translator', 'synonyms', 'encyclopedia'] as const;
export type Tool = (typeof TOOLS)[number];

export const TABS = [...TOOLS, 'more'] as const;
export type Tab = (typeof TABS)[number];
