export const guideRefusals = {} as const;
