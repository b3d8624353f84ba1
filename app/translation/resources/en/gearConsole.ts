export const gearConsole = {};
