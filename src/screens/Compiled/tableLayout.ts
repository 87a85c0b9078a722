import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import {CARD_COUNT_COLUMN_ID} from '../../domain/compiledSort';
import {isNumberType} from '../../domain/compiledStats';
import {
  type FieldDef,
  getCounterRange,
  isChoiceType,
  RATING_RANGE,
} from '../../domain/fieldTemplate';
import {typography} from '../../theme/fonts';
import {spacing} from '../../theme/metrics';
import {formatOptions} from '../../utils/statsText';
import {estimateTextWidth} from './textWidth';

/** Above this scale, no figure fits beside the team column. */
export const TABLE_MAX_FONT_SCALE = 2;
export const CELL_PADDING = spacing.md;
export const OPTION_LINE_COUNT = 2;

// Text needs less padding on its ragged side.
const TOTAL_CELL_PADDING = CELL_PADDING + spacing.sm;
const LABEL_MAX_LINE_COUNT = 3;
const TEAM_COLUMN_MAX_FRACTION = 0.42;

// Text widths at font scale 1.
const TEAM_TEXT_WIDTH = 92;
const CARD_COUNT_TEXT_WIDTH = 48;
const FIELD_MIN_TEXT_WIDTH = 56;
const CHOICE_MIN_TEXT_WIDTH = 108;
const FIELD_MAX_TEXT_WIDTH = 160;
const ONE_LINE_LABEL_MAX_WIDTH = 100;
const ANSWER_COUNT_WIDTH = 36;
const DIGIT_WIDTH = 9.5;

/** A column that scrolls horizontally. */
export interface Column {
  id: string;
  label: string;
  /** Undefined for the card count. */
  field?: FieldDef;
  left: number;
  width: number;
}

export interface TableLayout {
  columns: Column[];
  teamColumnWidth: number;
  contentWidth: number;
  labelLineCount: number;
  headerHeight: number;
  rowHeight: number;
  fontScale: number;
}

const getLabelLineCount = ({label}: FieldDef) => {
  if (estimateTextWidth(label) <= ONE_LINE_LABEL_MAX_WIDTH) {
    return 1;
  }
  return estimateTextWidth(label, 2) <= FIELD_MAX_TEXT_WIDTH
    ? 2
    : LABEL_MAX_LINE_COUNT;
};

const estimateFigureWidth = (field: FieldDef) => {
  if (isNumberType(field.type)) {
    const {min, max} =
      field.type === 'rating' ? RATING_RANGE : getCounterRange(field);
    const meanLength = Math.max(min.toFixed(1).length, max.toFixed(1).length);
    return ANSWER_COUNT_WIDTH + meanLength * DIGIT_WIDTH;
  }
  if (isChoiceType(field.type)) {
    const tieWidth = estimateTextWidth(
      formatOptions(field.options),
      OPTION_LINE_COUNT,
    );
    return Math.max(tieWidth, CHOICE_MIN_TEXT_WIDTH);
  }
  return FIELD_MIN_TEXT_WIDTH;
};

/** Stretches `columns` evenly when they would end before `viewportWidth`. */
const positionColumns = (
  columns: Omit<Column, 'left'>[],
  teamColumnWidth: number,
  viewportWidth: number,
) => {
  const unusedWidth = viewportWidth - teamColumnWidth - sumBy(columns, 'width');
  const extraWidth = Math.max(0, unusedWidth) / columns.length;
  const positionedColumns: Column[] = [];
  let left = teamColumnWidth;
  for (const column of columns) {
    const width = column.width + extraWidth;
    positionedColumns.push({...column, left, width});
    left += width;
  }
  return positionedColumns;
};

/** No size depends on a card, so a new card never moves the table's content. */
export const createTableLayout = (
  fields: FieldDef[],
  viewportWidth: number,
  deviceFontScale: number,
): TableLayout => {
  const fontScale = clamp(deviceFontScale, 1, TABLE_MAX_FONT_SCALE);
  const getCellWidth = (textWidth: number) =>
    Math.ceil(textWidth * fontScale) + TOTAL_CELL_PADDING;
  const getCellHeight = (textHeight: number) =>
    Math.ceil(textHeight * fontScale) + 2 * spacing.sm;

  const labelLineCount = Math.max(1, ...fields.map(getLabelLineCount));
  const teamColumnWidth = Math.min(
    getCellWidth(TEAM_TEXT_WIDTH),
    Math.floor(viewportWidth * TEAM_COLUMN_MAX_FRACTION),
  );
  const maxColumnWidth = Math.min(
    getCellWidth(FIELD_MAX_TEXT_WIDTH),
    viewportWidth - teamColumnWidth,
  );
  const cardCountColumn = {
    id: CARD_COUNT_COLUMN_ID,
    label: 'Cards',
    width: getCellWidth(CARD_COUNT_TEXT_WIDTH),
  };
  const fieldColumns = fields.map(field => {
    const textWidth = Math.max(
      estimateTextWidth(field.label, labelLineCount),
      estimateFigureWidth(field),
    );
    const width = Math.min(getCellWidth(textWidth), maxColumnWidth);
    return {id: field.id, label: field.label, field, width};
  });
  const columns = positionColumns(
    [cardCountColumn, ...fieldColumns],
    teamColumnWidth,
    viewportWidth,
  );
  const {label, caption} = typography;

  return {
    columns,
    teamColumnWidth,
    contentWidth: teamColumnWidth + sumBy(columns, 'width'),
    labelLineCount,
    headerHeight: getCellHeight((labelLineCount + 1) * caption.lineHeight),
    rowHeight: getCellHeight(label.lineHeight + caption.lineHeight),
    fontScale,
  };
};

export const canFitOptions = (
  text: string,
  column: Column,
  fontScale: number,
) =>
  estimateTextWidth(text, OPTION_LINE_COUNT) * fontScale <=
  column.width - TOTAL_CELL_PADDING;
