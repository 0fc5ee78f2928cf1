/** The sample accounts that the dev panel offers. */
export const SIGN_INS = [
  {id: 'bea', label: 'Bea, a regular at 7 of 10'},
  {id: 'nico', label: 'Nico, a new customer'},
  {id: 'carmen', label: 'Carmen, with 10 completed'},
  {id: 'liza', label: 'Liza, a cleaner'},
  {id: 'jun', label: 'Jun, an aircon technician'},
  {id: 'joy', label: 'Joy, a newly invited pro'},
  {id: 'tess', label: 'Tess, staff'},
];
