import { LIMITS } from '../services/api/generated/constants';
import { createTextSchema } from './fields';

export const overrideReasonSchema = createTextSchema(LIMITS.overrideReasonLength).min(
  LIMITS.overrideReasonMinLength,
  `Give a reason of at least ${LIMITS.overrideReasonMinLength} characters`,
);
