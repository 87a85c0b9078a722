import * as logger from 'firebase-functions/logger';
import isObject from 'lodash/isObject';
import pick from 'lodash/pick';
import {ValidationError} from 'yup';

import {fetchArray, type TbaConfig} from './tbaClient';

interface RecordList<Item> {
  items: Item[];
  /** False when the request failed or a malformed record was skipped. */
  isComplete: boolean;
}

const getRecordIdentifiers = (record: unknown) =>
  isObject(record)
    ? pick(record, 'key', 'team_number', 'type', 'foreign_key')
    : {key: record};

export const fetchRecords = async <Item>(
  config: TbaConfig,
  path: string,
  parseRecord: (record: unknown) => Item,
): Promise<RecordList<Item>> => {
  const records = await fetchArray(config, path);
  const items: Item[] = [];
  for (const record of records ?? []) {
    try {
      items.push(parseRecord(record));
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      logger.warn('Skipped a malformed directory record', {
        path,
        ...getRecordIdentifiers(record),
        field: error.path,
        reason: error.message,
      });
    }
  }
  return {items, isComplete: items.length === records?.length};
};
