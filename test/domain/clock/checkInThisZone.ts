import {PROPERTIES} from './properties';

for (const check of Object.values(PROPERTIES)) check();

// Shows the parent that the zone took effect.
process.stdout.write(String(new Date('2027-01-15').getTimezoneOffset()));
