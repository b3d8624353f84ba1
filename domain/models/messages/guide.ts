export const guideMessages = [] as const;
