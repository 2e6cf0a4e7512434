import { z } from 'zod';
import { idSchema } from './primitives';

export const USER_ROLES = ['driver', 'dispatcher'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const userSchema = z.object({
  id: idSchema,
  username: z.string(),
  fullName: z.string(),
  role: z.enum(USER_ROLES),
  vehiclePlate: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const driverSummarySchema = userSchema.pick({
  id: true,
  fullName: true,
  vehiclePlate: true,
});
export type DriverSummary = z.infer<typeof driverSummarySchema>;
