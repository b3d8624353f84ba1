/** Lists divided by spaces. Asking Intl would add a tenth to the launch. */
export const dateNames = {
  dateNames: {
    months: {
      long: 'January February March April May June July August September October November December',
      short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    },
    weekdays: {
      long: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
      short: 'Mon Tue Wed Thu Fri Sat Sun',
    },
  },
};
