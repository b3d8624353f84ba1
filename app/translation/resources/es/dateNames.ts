export const dateNames = {
  dateNames: {
    months: {
      long: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
      short: 'ene feb mar abr may jun jul ago sept oct nov dic',
    },
    weekdays: {
      long: 'lunes martes miércoles jueves viernes sábado domingo',
      short: 'lun mar mié jue vie sáb dom',
    },
  },
};
