import { defineOperation } from '../../http/defineOperation.js';
import { requestAccountDeletion } from './service.js';

const deleteCurrentUser = defineOperation({
  operationId: 'deleteCurrentUser',
  summary: 'Delete the account and its data; routes and reviews remain as "Former member"',
  method: 'delete',
  path: '/me',
  handler: requestAccountDeletion,
});

export const accountDeletionOperations = [deleteCurrentUser];
