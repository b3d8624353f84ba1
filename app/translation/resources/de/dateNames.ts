export const dateNames = {
  dateNames: {
    months: {
      long: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
      short: 'Jan Feb Mär Apr Mai Jun Jul Aug Sep Okt Nov Dez',
    },
    weekdays: {
      long: 'Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag',
      short: 'Mo Di Mi Do Fr Sa So',
    },
  },
};
