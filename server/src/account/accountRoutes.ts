import { ApiError } from '../http/ApiError.js';
import { defineRoute } from '../http/route.js';
import { deleteAccount } from './deleteAccount.js';
import { deletionPageRoutes } from './deletionPageRoutes.js';

const FRESH_SIGN_IN_MS = 10 * 60 * 1000;

const deleteAccountRoute = defineRoute(
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all its data, within 10 minutes of a sign-in',
    errors: { 403: 'fresh_sign_in_required' },
  },
  async ({ session }, dependencies) => {
    if (Date.now() - session.createdAt.getTime() > FRESH_SIGN_IN_MS) {
      throw new ApiError(403, 'fresh_sign_in_required', 'fresh sign-in required');
    }
    await deleteAccount(dependencies, session.ownerId);
  },
);

export const accountRoutes = [deleteAccountRoute, ...deletionPageRoutes];
