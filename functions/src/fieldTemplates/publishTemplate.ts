import type {Transaction} from 'firebase-admin/firestore';

import {
  type FieldDef,
  getActiveFields,
} from '../../../src/domain/fieldTemplate';
import {
  ACTIVE_FIELD_LIMIT,
  TOTAL_FIELD_LIMIT,
} from '../../../src/domain/fieldTemplateSchema';
import {
  hasChangedFieldType,
  mergeTemplateFields,
} from '../../../src/domain/templateMerge';
import {
  collections,
  createWorkspaceQuery,
  readDocuments,
} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {readStoredCopy} from '../common/readStoredCopy';
import {firestore} from '../firebaseAdmin';
import {requireAdmin} from '../memberships/membershipChecks';

const readLatestTemplate = async (
  transaction: Transaction,
  scoutTeamId: string,
) => {
  const [template] = await readDocuments(
    transaction,
    createWorkspaceQuery(collections.fieldTemplates, scoutTeamId)
      .orderBy('version', 'desc')
      .limit(1),
  );
  return template;
};

const buildPublishedFields = (
  previousFields: FieldDef[],
  submittedFields: FieldDef[],
) => {
  if (hasChangedFieldType(previousFields, submittedFields)) {
    throw createRejection('fieldTypeChanged');
  }
  const fields = mergeTemplateFields(previousFields, submittedFields);
  if (
    fields.length > TOTAL_FIELD_LIMIT ||
    getActiveFields(fields).length > ACTIVE_FIELD_LIMIT
  ) {
    throw createRejection('fieldLimit');
  }
  return fields;
};

export const publishTemplate = defineCallable(
  'publishTemplate',
  ({id, scoutTeamId, fields}, callerId) =>
    firestore.runTransaction(async transaction => {
      await requireAdmin(transaction, scoutTeamId, callerId);
      const reference = collections.fieldTemplates.doc(id);
      const stored = await readStoredCopy(transaction, reference, scoutTeamId);
      if (stored) {
        return stored;
      }
      const previous = await readLatestTemplate(transaction, scoutTeamId);
      const template = {
        id,
        scoutTeamId,
        version: (previous?.version ?? 0) + 1,
        publishedAt: Date.now(),
        fields: buildPublishedFields(previous?.fields ?? [], fields),
      };
      transaction.set(reference, template);
      return template;
    }),
);
