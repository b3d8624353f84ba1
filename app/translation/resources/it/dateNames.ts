export const dateNames = {
  dateNames: {
    months: {
      long: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
      short: 'gen feb mar apr mag giu lug ago set ott nov dic',
    },
    weekdays: {
      long: 'lunedì martedì mercoledì giovedì venerdì sabato domenica',
      short: 'lun mar mer gio ven sab dom',
    },
  },
};
