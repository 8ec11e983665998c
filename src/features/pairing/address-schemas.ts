import { z } from 'zod';

import { MAX_PORT, MIN_PORT, parseIpAddress } from './address';

export const ipAddressSchema = z.string().transform(parseIpAddress).pipe(z.string());

export const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);
