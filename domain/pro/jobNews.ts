/** Changes to a pro's day that someone else made, and that the pro must acknowledge. */
import * as z from 'zod';
import {notificationSchema} from '../model/notification';
import {DAY} from '../time';

export const JOB_NEWS_KINDS = ['cancelled', 'jobMoved', 'jobAssigned', 'jobTakenAway'] as const;

export const jobNewsSchema = notificationSchema.extend({
  kind: z.enum(JOB_NEWS_KINDS),
  booking: notificationSchema.shape.booking.unwrap(),
});
export type JobNews = z.infer<typeof jobNewsSchema>;

/** Acknowledgements are kept on the phone, so without this a new phone would replay old news. */
export const stillMatters = ({booking, createdAt}: JobNews, now: number): boolean =>
  now < Math.max(booking.scheduledAt, createdAt) + DAY;
