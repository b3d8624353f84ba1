export const guideConsole = {};
