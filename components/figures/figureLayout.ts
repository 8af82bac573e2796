import { SPACING, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { sumNumbers } from '@/utils/collections';

/**
 * `equalColumns` and `contentColumns` are one row. `lines` has a line per figure, with the value
 * opposite its label. `stack` has a line per text.
 */
type FigureLayout = 'equalColumns' | 'contentColumns' | 'lines' | 'stack';

export interface LayoutConstraints {
  width: number;
  fontScale: number;
  /** Excludes columns, so that adjacent groups of figures do not differ in direction. */
  isLargeText: boolean;
}

interface FigureTexts {
  label: string;
  value: string;
}

/** Average character widths of the bundled font, as fractions of the font size. */
const CHARACTER_WIDTHS_EM = { letter: 0.49, digit: 0.64, separator: 0.24 };
/** The minimum distance between the texts of two columns. */
const COLUMN_GAP = SPACING.sm + SPACING.md;

function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTHS_EM.letter * TEXT_STYLES.caption.fontSize;
}

function estimateValueWidth(value: string, variant: TextVariant): number {
  const { digit, separator } = CHARACTER_WIDTHS_EM;
  const separatorCount = value.match(/[\s.,]/g)?.length ?? 0;
  const widthEm = separatorCount * separator + (value.length - separatorCount) * digit;
  return widthEm * TEXT_STYLES[variant].fontSize;
}

/** Returns the most compact layout in which all `figures` fit. */
export function selectFigureLayout(
  figures: FigureTexts[],
  { width, fontScale, isLargeText }: LayoutConstraints,
): FigureLayout {
  if (!isLargeText) {
    const availableWidth = (width - (figures.length - 1) * COLUMN_GAP) / fontScale;
    const columnWidths = figures.map(({ label, value }) =>
      Math.max(estimateLabelWidth(label), estimateValueWidth(value, 'heading')),
    );
    if (Math.max(...columnWidths) * figures.length <= availableWidth) return 'equalColumns';
    if (sumNumbers(columnWidths) <= availableWidth) return 'contentColumns';
  }
  const lineWidths = figures.map(
    ({ label, value }) => estimateLabelWidth(label) + estimateValueWidth(value, 'label'),
  );
  return Math.max(...lineWidths) * fontScale + SPACING.sm <= width ? 'lines' : 'stack';
}
