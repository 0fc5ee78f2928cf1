import * as z from 'zod';
import {genderSchema, idSchema, instantSchema} from './basics';
import {contactSchema} from './contact';

export const invitedRoleSchema = z.enum(['pro', 'staff']);

/** A role that waits for whoever proves this phone or e-mail by code. It goes once it is taken. */
export const invitationSchema = z.object({
  id: idSchema,
  contact: contactSchema,
  role: invitedRoleSchema,
  /** What a pro's record starts with. */
  categoryIds: z.array(idSchema),
  gender: genderSchema.nullable(),
  createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
