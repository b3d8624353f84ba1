export const bookingConsole = {};
