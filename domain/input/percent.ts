import { z } from 'zod';

export const percentSchema = z.int('Pick a whole percentage from 0 to 100').min(0).max(100);
