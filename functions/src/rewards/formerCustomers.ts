import type {User} from '../../../domain/model/user';
import {top} from '../../../domain/paths';
import {digest} from '../core/digest';

const formerCustomer = top<{at: number}>('formerCustomers');

/**
 * Where deleting an account that had booked, or had used a code, leaves a digest of its phone and
 * e-mail, so that signing up again earns no second referral discount.
 */
export const formerCustomerPaths = ({phone, email}: Pick<User, 'phone' | 'email'>) =>
  [phone, email].flatMap(contact => (contact ? formerCustomer(digest('former', contact)) : []));
