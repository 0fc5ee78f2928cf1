import account from './account.json';
import address from './address.json';
import auth from './auth.json';
import booking from './booking.json';
import chat from './chat.json';
import common from './common.json';
import rebook from './rebook.json';
import accountsRefusals from './refusals/accounts.json';
import bookingsRefusals from './refusals/bookings.json';
import chatRefusals from './refusals/chat.json';
import commonRefusals from './refusals/common.json';
import rewardsRefusals from './refusals/rewards.json';
import staffRefusals from './refusals/staff.json';
import rewards from './rewards.json';
import status from './status.json';

export default {
  account,
  address,
  auth,
  booking,
  chat,
  common,
  rebook,
  rewards,
  status,
  refusals: {
    ...commonRefusals,
    ...accountsRefusals,
    ...bookingsRefusals,
    ...rewardsRefusals,
    ...chatRefusals,
    ...staffRefusals,
  },
};
