import { z } from 'zod';

export const landDataSchema = z.object({ fiscalZone: z.string().optional() });
export type LandData = z.infer<typeof landDataSchema>;
