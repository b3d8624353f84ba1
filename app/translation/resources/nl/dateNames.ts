export const dateNames = {
  dateNames: {
    months: {
      long: 'januari februari maart april mei juni juli augustus september oktober november december',
      short: 'jan feb mrt apr mei jun jul aug sep okt nov dec',
    },
    weekdays: {
      long: 'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
      short: 'ma di wo do vr za zo',
    },
  },
};
