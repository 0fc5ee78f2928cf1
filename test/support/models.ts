import {addressSchema} from '../../domain/model/address';
import {bookingSchema, requestPhotoSchema, visitSchema} from '../../domain/model/booking';
import {categorySchema} from '../../domain/model/catalogue';
import {messageSchema, readMarkSchema} from '../../domain/model/chat';
import * as customer from '../../domain/model/customer';
import {payoutSchema} from '../../domain/model/earnings';
import {invitationSchema} from '../../domain/model/invitation';
import {notificationSchema} from '../../domain/model/notification';
import {pastOfferSchema} from '../../domain/model/offer';
import {businessSettingsSchema, caseSchema, logEntrySchema} from '../../domain/model/operations';
import {paymentSchema} from '../../domain/model/payment';
import {proCardSchema, providerSchema} from '../../domain/model/provider';
import {ratingSchema, reviewSchema} from '../../domain/model/rating';
import {userSchema} from '../../domain/model/user';

/** The schema of each collection that has one. */
export const MODELS = {
  users: userSchema,
  addresses: addressSchema,
  favourites: customer.favouriteSchema,
  notifications: notificationSchema,
  readMarks: readMarkSchema,
  customers: customer.customerSchema,
  regulars: customer.regularSchema,
  discounts: customer.discountSchema,
  referrals: customer.referralSchema,
  providers: providerSchema,
  proCards: proCardSchema,
  reviews: reviewSchema,
  payouts: payoutSchema,
  categories: categorySchema,
  bookings: bookingSchema,
  // The health document is a visit's `answers` alone.
  private: visitSchema.partial(),
  requestPhotos: requestPhotoSchema,
  // In the database, `storedAt` is still a timestamp.
  messages: messageSchema.omit({storedAt: true}),
  offers: pastOfferSchema,
  payments: paymentSchema,
  ratings: ratingSchema,
  cases: caseSchema,
  invitations: invitationSchema,
  settings: businessSettingsSchema,
  staffLog: logEntrySchema,
};

export const modelOf = path => MODELS[path.split('/').at(-2)];
