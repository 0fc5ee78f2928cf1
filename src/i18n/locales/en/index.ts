import pro from './pro.json';
import shared from './shared';
import staff from './staff.json';

export default {...shared, pro, staff};
